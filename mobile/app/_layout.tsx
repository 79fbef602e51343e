import '../global.css';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppStack } from '@/components/navigation/AppStack';
import { AppProviders } from '@/components/providers/AppProviders';
import { SignedInServices } from '@/components/providers/SignedInServices';
import { useAppFonts } from '@/hooks/useAppFonts';
import { startApp } from '@/lib/startApp';
import { useSession } from '@/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/shared/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [started, setStarted] = useState(false);
  const ready = useAppFonts() && started;
  const userId = useSession(({ session }) => session?.user.id);

  useEffect(() => {
    void startApp().finally(() => setStarted(true));
  }, []);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppProviders>
      <AppStack />
      {userId && <SignedInServices key={userId} />}
    </AppProviders>
  );
}
