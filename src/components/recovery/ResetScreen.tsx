import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Column, Row } from '@/components/ui/Layout';
import { PageIntroduction } from '@/components/ui/PageIntroduction';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import { RESET_CONFIRMATION_TEXT, resetData } from '@/lib/recovery/resetData';

export function ResetScreen({ onCancel }: { onCancel(): void }) {
  const context = useAppContext();
  const showSnackbar = useSnackbar();
  const [text, setText] = useState('');
  const resetAction = useAction(
    () => resetData(context),
    () => showSnackbar('The reset didn’t finish. Please try again.', 'error'),
  );

  return (
    <FormScreen
      footer={
        <Row gap="sm" align="stretch">
          <ActionButton label="Cancel" variant="neutral" onPress={onCancel} style={{ flex: 1 }} />
          <ActionButton
            label="Reset data"
            variant="destructive"
            disabled={text.trim() !== RESET_CONFIRMATION_TEXT}
            isLoading={resetAction.isRunning}
            onPress={resetAction.run}
            style={{ flex: 1 }}
          />
        </Row>
      }
    >
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <PageIntroduction
          illustration="notebook"
          title="Erase everything?"
          message="Every pregnancy, entry and photo in Plumlet will be deleted from this phone. This can’t be undone, so export what you want to keep first."
        />
        <SurfaceCard>
          <TextField
            label={`Type ${RESET_CONFIRMATION_TEXT} to confirm`}
            value={text}
            onChangeText={setText}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
          />
        </SurfaceCard>
      </Column>
    </FormScreen>
  );
}
