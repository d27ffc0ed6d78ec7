import { PRODUCT_NAME } from '@pgc/shared';
import { confirm, toastError } from '../../components';
import { battery } from '../../native/battery';
import { device } from '../../native/device';
import { usePreferences } from '../../store';

export async function askForBatteryExemption() {
  if (!(await battery.restrictsApp())) return;
  const agreed = await confirm({
    title: 'Let it run while the phone sleeps',
    message: `To save battery, Android cuts the connection when the phone lies unused, and messages then come late. In the list that opens, choose All apps, then ${PRODUCT_NAME}, then Unrestricted or Don't optimise.`,
    action: 'Open battery settings',
    cancel: 'Not now',
  });
  if (agreed) await battery.openSettings();
}

export function useStayConnected() {
  const { stayConnected, update } = usePreferences();

  function setStayConnected(on: boolean) {
    update({ stayConnected: on });
    if (on) askForBatteryExemption().catch(toastError);
  }

  async function offerToStayConnected() {
    if (stayConnected || !device.background.canStayConnected) return;
    const agreed = await confirm({
      title: 'Get messages with the app closed?',
      message:
        'The app can stay connected to your server. That uses some battery, and Android shows a silent notification meanwhile.',
      action: 'Stay connected',
      cancel: 'Not now',
    });
    if (agreed) setStayConnected(true);
  }

  return { stayConnected, setStayConnected, offerToStayConnected };
}
