import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDeviceServices } from '@/device';

// Created once for the process: Android mounts the root again when it recreates the activity.
const services = createDeviceServices();

registerRootComponent(function PhoneRoot() {
  return createElement(App, { services });
});
