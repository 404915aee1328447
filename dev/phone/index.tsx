// Must come first: it defines crypto.getRandomValues for ids and journal keys.
import 'react-native-get-random-values';
import type {ReactElement} from 'react';
import {AppRegistry, NativeModules} from 'react-native';
import {name as appName} from '../../app.json';
import {createPhoneServices} from '../../src/platform/phoneServices';
import {DevApp} from '../DevApp';

const API_PORT = 8000;

/**
 * The dev API runs on the computer that serves the bundle: localhost from an iOS simulator or over
 * `adb reverse`, 10.0.2.2 from an Android emulator, and a LAN address from an iPhone.
 */
function getDevApiUrl(): string {
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  // A bundle that was embedded in the build has a file URL, without a host.
  const host = new URL(bundleUrl).hostname || 'localhost';
  return `http://${host}:${API_PORT}`;
}

const baseServices = createPhoneServices(getDevApiUrl());

function PhoneDevApp(): ReactElement {
  return <DevApp baseServices={baseServices} />;
}

AppRegistry.registerComponent(appName, () => PhoneDevApp);
