// Must precede any import of uuid, which needs crypto.getRandomValues.
import 'react-native-get-random-values';

import React, {useMemo} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {startProcessServices} from './src/native/processServices';
import {createWindowServices} from './src/native/windowServices';

const processServices = startProcessServices();

/** The root of one surface: the standalone app, or one plugin window. */
function Root({instanceId, isPlugin}) {
  const services = useMemo(
    () => createWindowServices(processServices, {instanceId, isPlugin}),
    [instanceId, isPlugin],
  );
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
