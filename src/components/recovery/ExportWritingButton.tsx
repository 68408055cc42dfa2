import { ActionButton } from '@/components/ui/ActionButton';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import { shareWriting } from '@/lib/recovery/exportWriting';
import { describeStorageError } from '@/lib/recovery/recoveryMessages';

const ERROR_MESSAGE = 'Your writing couldn’t be exported. Please try again.';

export function ExportWritingButton() {
  const context = useAppContext();
  const showSnackbar = useSnackbar();
  const exportAction = useAction(
    () => shareWriting(context),
    (error) => showSnackbar(describeStorageError(error, ERROR_MESSAGE), 'error'),
  );

  return (
    <ActionButton
      label="Export writing"
      icon="file-text"
      variant="tonal"
      size="small"
      isLoading={exportAction.isRunning}
      onPress={exportAction.run}
    />
  );
}
