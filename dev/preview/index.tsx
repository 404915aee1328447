import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {v4 as createRandomUuid} from 'uuid';
import appConfig from '../../app.json';
import {DevApp} from '../DevApp';
import {createFakePush} from '../fakes/fakePush';
import {installSession} from '../installSession';
import {createBrowserServices} from './browserServices';
import type {PreviewOptions} from './previewGlobals';
import './preview.css';

async function startPreview(options: PreviewOptions): Promise<void> {
  const {apiUrl = 'http://127.0.0.1:8000', isMenuVisible, session, journalSecret} = options;
  localStorage.deviceToken ??= createRandomUuid();
  window.fakePush = createFakePush(localStorage.deviceToken);
  window.fakePush.permission = options.pushPermission ?? 'granted';
  const services = createBrowserServices(apiUrl, window.fakePush);

  if (session && !sessionStorage.hasInstalledSession) {
    await installSession(services, session, journalSecret);
    sessionStorage.hasInstalledSession = true;
  }

  AppRegistry.registerComponent(appConfig.name, () => DevApp);
  AppRegistry.runApplication(appConfig.name, {
    rootTag: document.getElementById('root'),
    initialProps: {baseServices: services, isMenuVisible, hasFakeStore: options.hasFakeStore},
  });
}

// Hides inactive screens as the phone does, so that their controls cannot take focus.
enableScreens();
void startPreview(window.previewOptions ?? {});
