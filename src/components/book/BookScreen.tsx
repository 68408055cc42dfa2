import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ActionButton } from '@/components/ui/ActionButton';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useBookJob } from '@/hooks/book/useBookJob';
import { useBookOptions } from '@/hooks/book/useBookOptions';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';

import { BookOptionsCard } from './BookOptionsCard';
import { BookProgressCard } from './BookProgressCard';
import { BookResultCard } from './BookResultCard';
import { CoverPreview } from './CoverPreview';
import { EmptyBookView } from './EmptyBookView';
import { ShareBookButton } from './ShareBookButton';

const MIN_COVER_HEIGHT = 190;
const MAX_COVER_HEIGHT = 420;
/** The insets, the header, the options card and the footer at the default text size. */
const CONTROLS_HEIGHT = 490;
/** Keeps the first volumes visible without scrolling. */
const VOLUME_PICKER_HEIGHT = 100;

export function BookScreen({ view }: { view: PregnancyView }) {
  const { options, volumes, selectVolume, selectPaper } = useBookOptions(view);
  const { state, isBusy, startJob, resetJob } = useBookJob();
  const hasSeveralVolumes = volumes.length > 1;
  const controlsHeight = CONTROLS_HEIGHT + (hasSeveralVolumes ? VOLUME_PICKER_HEIGHT : 0);
  const freeHeight = useSafeAreaFrame().height - controlsHeight;
  const coverHeight = clamp(freeHeight, MIN_COVER_HEIGHT, MAX_COVER_HEIGHT);
  const header = <PageHeader title="Make a book" />;

  if (!options) {
    return (
      <Screen header={header}>
        <EmptyBookView view={view} />
      </Screen>
    );
  }

  const footer = (
    <>
      {(state.status === 'idle' || state.status === 'running') && (
        <ActionButton
          label="Make my book"
          icon="book"
          isLoading={isBusy}
          onPress={() => startJob(options)}
        />
      )}
      {state.status === 'failed' && (
        <>
          <Notice tone="error" message={state.message} />
          <ActionButton label="Try again" icon="refresh-cw" onPress={() => startJob(options)} />
        </>
      )}
      {state.status === 'done' && (
        <>
          <ShareBookButton uri={state.file.uri} />
          <ActionButton
            label={hasSeveralVolumes ? 'Make another book' : 'Change paper size'}
            variant="text"
            size="small"
            onPress={resetJob}
          />
        </>
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View style={styles.cover}>
        <CoverPreview options={options} height={coverHeight} />
      </View>
      {(state.status === 'idle' || state.status === 'failed') && (
        <BookOptionsCard
          options={options}
          volumes={volumes}
          onSelectVolume={selectVolume}
          onSelectPaper={selectPaper}
        />
      )}
      {state.status === 'running' && (
        <BookProgressCard progress={state.progress} onCancel={resetJob} />
      )}
      {state.status === 'done' && <BookResultCard file={state.file} isQuiet={view.isQuiet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.sm },
});
