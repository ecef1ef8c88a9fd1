import '@expo/metro-runtime';
import 'expo';
import { ctx } from 'expo-router/_ctx';

import { createServices } from './src/platform/services';
import { start } from './src/start';

start(ctx, createServices());
