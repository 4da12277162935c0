import '@expo/metro-runtime';
import '../no-eval';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { routes } from './routes.web';
import { startServiceWorker } from './service-worker.web';

void startServiceWorker().then(() => registerRootComponent(() => <ExpoRoot context={routes} />));
