import { AppRegistry } from 'react-native';
import { App } from './App';
import { apiBaseUrl, name } from './app.json';
import { createNativeServices } from './src/platform/native/createNativeServices';

if (!apiBaseUrl.startsWith('https://')) {
  throw new Error(
    `apiBaseUrl in app.json must be an HTTPS URL, got "${apiBaseUrl}"`,
  );
}

const services = createNativeServices(apiBaseUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
