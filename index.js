// Must come first: it defines crypto.getRandomValues for ids and journal keys.
import 'react-native-get-random-values';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createPhoneServices} from './src/platform/phoneServices';
import {createServerBillingService} from './src/services/billing';

const services = {
  ...createPhoneServices(API_URL),
  createBillingService: createServerBillingService,
};

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
