import { ActionButton } from '@/components/ui/ActionButton';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useSnackbar } from '@/hooks/useSnackbar';
import { describeError } from '@/lib/errors';

const FAILURE_MESSAGE = 'The book couldn’t be shared. Please try again.';

export function ShareBookButton({ uri }: { uri: string }) {
  const { sharing } = useAppContext().services;
  const showSnackbar = useSnackbar();
  const share = useAction(
    () => sharing.shareFile(uri, 'pdf'),
    (error) => showSnackbar(describeError(error, FAILURE_MESSAGE), 'error'),
  );
  return (
    <ActionButton
      label="Share or print"
      icon="share"
      isLoading={share.isRunning}
      onPress={share.run}
    />
  );
}
