import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { join } from 'node:path';
import { app, checkSyntax, filesIn, neededOf, parseXml, read, requireAll } from './sources.mjs';

const TARGET = 'ios/PrivateGroupChat';

const usageSigns = {
  NSCameraUsageDescription: /launchCamera\(/,
  NSPhotoLibraryUsageDescription: /launchImageLibrary\(/,
  NSPhotoLibraryAddUsageDescription: /CameraRoll\.save/,
};
// These two lists repeat what the libraries' config plugins would write.
const modeSigns = { fetch: /'expo-task-manager'/, processing: /'expo-background-task'/ };
const taskSigns = { 'com.expo.modules.backgroundtask.processing': /'expo-background-task'/ };

function checkScenes(info) {
  const scenes = info.UIApplicationSceneManifest?.UISceneConfigurations;
  requireAll(
    'the scene manifest',
    ['EXExpoAppSceneDelegate'],
    scenes?.UIWindowSceneSessionRoleApplication?.map((scene) => scene.UISceneDelegateClassName),
  );
  requireAll(
    "AppDelegate's protocols",
    ['ExpoReactNativeFactoryProvider'],
    read(`${TARGET}/AppDelegate.swift`)
      .match(/class AppDelegate: (.+) \{/)?.[1]
      .split(', '),
  );
}

function checkXcodeProject(info) {
  const project = XcodeProject.open(join(app, `${TARGET}.xcodeproj/project.pbxproj`));
  const target = project.rootObject.getMainAppTarget('ios');
  const filesOf = (phase) => phase.props.files.map((file) => file.props.fileRef.props);
  const compiled = filesOf(target.getSourcesBuildPhase()).map(({ path }) => `ios/${path}`);
  const onDisk = filesIn(['ios'], /\.swift$/);
  requireAll("the Xcode project's sources", onDisk, compiled);
  requireAll('the disk', compiled, onDisk);
  requireAll(
    "the Xcode project's resources",
    [...info.UIAppFonts, `${info.UILaunchStoryboardName}.storyboard`],
    filesOf(target.getResourcesBuildPhase()).map(({ name }) => name),
  );
}

export function checkIosProject() {
  const swiftFiles = filesIn(['ios', 'modules'], /\.swift$/);
  const xmlFiles = filesIn(['ios'], /\.(plist|entitlements|storyboard|xcscheme)$/);
  for (const path of swiftFiles) checkSyntax('swift', path);
  for (const path of xmlFiles) parseXml(path);

  const info = plist.default.parse(read(`${TARGET}/Info.plist`));
  checkXcodeProject(info);
  checkScenes(info);
  const [usages, modes] = [neededOf(usageSigns), neededOf(modeSigns)];
  requireAll('Info.plist', usages, Object.keys(info));
  requireAll('UIBackgroundModes', modes, info.UIBackgroundModes);
  requireAll('the permitted tasks', neededOf(taskSigns), info.BGTaskSchedulerPermittedIdentifiers);
  const parsed = swiftFiles.length + xmlFiles.length;
  return `the project and ${parsed} files parsed; ${usages.length} permissions and ${modes.length} background modes declared`;
}
