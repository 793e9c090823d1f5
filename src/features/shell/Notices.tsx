import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { commonWords } from '@/i18n/common';
import { proWords } from '@/i18n/settings';
import { lacksHttps } from '@/services/device';
import { reopen } from '@/state/launch';
import { usePlanner } from '@/state/plannerStore';
import { useViewOnly } from '@/state/proStore';

const { storage } = commonWords;

/** The banners above every screen. */
export function Notices(): ReactNode {
  const { phase, saveFailing, foundDamage } = usePlanner((state) => state.health);
  const [isDamageDismissed, setDamageDismissed] = useState(false);
  const isViewOnly = useViewOnly();

  if (lacksHttps) return <Banner isWarning text={storage.lacksHttps} />;
  if (phase === 'newerFormat') return <Banner isWarning text={storage.newerFormat} />;
  if (phase === 'unavailable') {
    return (
      <Banner
        isWarning
        text={storage.unavailable}
        action={{ label: commonWords.tryAgain, onPress: () => void reopen() }}
      />
    );
  }
  return (
    <View>
      {saveFailing && <Banner isWarning text={storage.saveFailing} />}
      {foundDamage && !isDamageDismissed && (
        <Banner
          isWarning
          text={storage.foundDamage}
          action={{ label: commonWords.dismiss, onPress: () => setDamageDismissed(true) }}
        />
      )}
      {isViewOnly && <ViewOnlyBanner />}
    </View>
  );
}

function ViewOnlyBanner(): ReactNode {
  if (usePathname() === '/paywall') return null;
  return (
    <Banner text={proWords.viewOnly} action={{ label: proWords.unlock, onPress: () => router.push('/paywall') }} />
  );
}
