import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonWords } from '@/i18n/common';

import { Page } from './Page';
import { Hint } from './Section';
import { space, useColours } from './theme';
import { TitleBar } from './TitleBar';

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label={commonWords.loading} color={useColours().brand} style={styles.spinner} />;
}

/** Stands in for a screen whose record is still loading, or is gone. */
export function MissingPage({ isLoading }: { isLoading?: boolean }): ReactNode {
  return (
    <Page>
      <TitleBar title={isLoading ? commonWords.loading : commonWords.missingTitle} />
      {isLoading ? <Spinner /> : <Hint>{commonWords.missing}</Hint>}
    </Page>
  );
}

const styles = StyleSheet.create({ spinner: { marginTop: space[32] } });
