import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { defineLocationTask } from './src/device/native/location-task';
import { createNativeDeviceServices } from './src/device/native/native-device-services';
import { createAppRuntime } from './src/session/app-runtime';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled");

const runtime = createAppRuntime(apiUrl, createNativeDeviceServices(apiUrl));

// The task is defined at module scope, because a background launch mounts no React tree.
defineLocationTask(runtime.tracker);
registerRootComponent(() => createElement(App, { runtime }));
