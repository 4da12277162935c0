import '../global.css';
import '@/shell/no-eval';
import { AppFrame } from '@/shell/AppFrame';
import { ScreenStack } from '@/shell/ScreenStack';
import { StartUp } from '@/shell/StartUp';

export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';

export default function RootLayout() {
  return (
    <AppFrame>
      <StartUp>
        <ScreenStack />
      </StartUp>
    </AppFrame>
  );
}
