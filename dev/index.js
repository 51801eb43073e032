import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import App from '../App';
import createFakeServices from './createFakeServices';
import createSampleScenario from './createSampleScenario';
import DevPanel from './DevPanel';

const { devScenario } = globalThis;
const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
const scenario = devScenario ?? createSampleScenario(Date.now(), timeZone);
const { services, controls } = createFakeServices(scenario, AsyncStorage);

globalThis.devControls = controls;

registerRootComponent(() => (
  <>
    <App services={services} />
    {!devScenario && <DevPanel controls={controls} />}
  </>
));
