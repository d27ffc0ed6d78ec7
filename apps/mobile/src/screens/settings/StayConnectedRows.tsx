import { useEffect, useState } from 'react';
import { ListRow, SwitchRow, toastError } from '../../components';
import { battery } from '../../native/battery';
import { useInForeground } from '../../store';
import { askForBatteryExemption, useStayConnected } from './use-stay-connected';

export function StayConnectedRows() {
  const { stayConnected, setStayConnected } = useStayConnected();
  const inForeground = useInForeground();
  const [restricted, setRestricted] = useState(false);
  // The exemption is given outside the app.
  useEffect(() => {
    if (inForeground) battery.restrictsApp().then(setRestricted, toastError);
  }, [inForeground]);

  return (
    <>
      <SwitchRow
        icon="server"
        title="Stay connected"
        subtitle="Messages arrive with the app closed. Uses some battery."
        value={stayConnected}
        onChange={setStayConnected}
      />
      {stayConnected && restricted && (
        <ListRow
          icon="alert"
          title="Battery saving may delay messages"
          subtitle="Tap to let the app run while the phone sleeps"
          onPress={() => void askForBatteryExemption().catch(toastError)}
        />
      )}
    </>
  );
}
