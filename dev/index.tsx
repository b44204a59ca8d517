import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import type { PlatformServices } from '../src/platform/PlatformServices';
import { FakePurchaseService } from './fakes/FakePurchaseService';
import { FakePush } from './fakes/FakePush';

const services: PlatformServices = {
  ...createNativeServices('http://127.0.0.1:8000'),
  purchases: new FakePurchaseService(),
  createPushService: new FakePush().createPushService,
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
