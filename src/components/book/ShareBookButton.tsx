import { ActionButton } from '@/components/ui/ActionButton';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useErrorSnackbar } from '@/hooks/useSnackbar';

const ERROR_MESSAGE = 'The book couldn’t be shared. Please try again.';

export function ShareBookButton({ uri }: { uri: string }) {
  const { sharing } = useAppContext().services;
  const showError = useErrorSnackbar(ERROR_MESSAGE);
  const shareAction = useAction(() => sharing.shareFile(uri, 'pdf'), showError);
  return (
    <ActionButton
      label="Share or print"
      icon="share"
      isLoading={shareAction.isRunning}
      onPress={shareAction.run}
    />
  );
}
