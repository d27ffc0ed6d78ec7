import { checkSyntax, deviceCode, filesIn, neededOf, parseXml, requireAll } from './sources.mjs';

const MAIN = 'android/app/src/main';

const permissionSigns = {
  INTERNET: /new WebSocket\(/,
  POST_NOTIFICATIONS: /displayNotification\(/,
  FOREGROUND_SERVICE: /asForegroundService/,
  SCHEDULE_EXACT_ALARM: /alarmManager/,
  WAKE_LOCK: /newWakeLock\(/,
};

const namesInCode = (pattern) => [
  ...new Set([...deviceCode.matchAll(pattern)].map(([, name]) => name)),
];
const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());
const nameOf = (element) => element.getAttribute('android:name');
const stemOf = (path) => path.match(/([^/]+)\.\w+$/)[1];

export function checkAndroidProject() {
  const kotlinFiles = filesIn(['android', 'modules'], /\.kt$/);
  const xmlFiles = filesIn(['android', 'modules'], /\.xml$/);
  for (const path of kotlinFiles) checkSyntax('kotlin', path);
  for (const path of xmlFiles) parseXml(path);

  const manifest = parseXml(`${MAIN}/AndroidManifest.xml`);
  const elements = (tag) => Array.from(manifest.getElementsByTagName(tag));
  const serviceTypes = namesInCode(/FOREGROUND_SERVICE_TYPE_(\w+)/g);
  const permissions = [
    ...neededOf(permissionSigns),
    ...namesInCode(/(?:PERMISSIONS|android\.permission)\.(\w+)/g),
    ...serviceTypes.map((type) => `FOREGROUND_SERVICE_${type}`),
  ];
  requireAll(
    "the manifest's permissions",
    permissions.map((name) => `android.permission.${name}`),
    elements('uses-permission').map(nameOf),
  );
  const service = elements('service').find(
    (element) => nameOf(element) === 'app.notifee.core.ForegroundService',
  );
  requireAll(
    "the foreground service's types",
    serviceTypes.map(camelCase),
    service?.getAttribute('android:foregroundServiceType').split('|'),
  );
  requireAll(
    'the Kotlin classes',
    [...elements('application'), ...elements('activity')].map(nameOf),
    kotlinFiles.map((path) => `.${stemOf(path)}`),
  );
  requireAll(
    'the drawables',
    namesInCode(/smallIcon: '(\w+)'/g),
    filesIn([`${MAIN}/res/drawable`], /\./).map(stemOf),
  );
  const parsed = kotlinFiles.length + xmlFiles.length;
  return `${parsed} files parsed; ${permissions.length} permissions and ${serviceTypes.length} service types declared`;
}
