import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/ui/ActionButton';
import { FormDateInput } from '@/components/ui/FormDateInput';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import { useEntryEditor } from '@/hooks/editor/useEntryEditor';
import { useEntry } from '@/hooks/journal/useEntries';
import { hasDraftChanges } from '@/lib/journal/draftRules';
import type { PregnancyView } from '@/lib/pregnancy/pregnancyView';
import type { Draft } from '@/types/journal';

import { WeekTag } from '../journal/WeekTag';
import { EditorPhotosCard } from './EditorPhotosCard';

export function EntryEditor({ view, initialDraft }: { view: PregnancyView; initialDraft: Draft }) {
  const entry = useEntry(initialDraft.entryId);
  // Both are fixed on mount, so the screen does not change while it closes after a save.
  const [isNew] = useState(!entry);
  const [isRestoredDraft] = useState(() => hasDraftChanges(initialDraft, entry));
  const { form, draftPhotos, saveAction, deleteAction, errorMessage } = useEntryEditor(
    view,
    entry,
    initialDraft,
  );
  const date = useWatch({ control: form.control, name: 'date' });

  return (
    <FormScreen
      header={
        <PageHeader
          title={isNew ? 'New entry' : 'Edit entry'}
          actions={
            isNew ? (
              <WeekTag view={view} date={date} />
            ) : (
              <IconButton
                icon="trash-2"
                label="Delete entry"
                color="error"
                disabled={draftPhotos.isAdding}
                onPress={deleteAction.run}
              />
            )
          }
        />
      }
      footer={
        <>
          {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
          <ActionButton
            label="Save entry"
            icon="check"
            isLoading={saveAction.isRunning}
            disabled={draftPhotos.isAdding}
            onPress={saveAction.run}
          />
        </>
      }
    >
      {isRestoredDraft && (
        <Notice tone="teal" icon="bookmark" message="We kept your draft, just as you left it." />
      )}
      <SurfaceCard>
        <FormDateInput
          control={form.control}
          name="date"
          label="Date"
          range={view.entryDateRange}
        />
        <FormTextField
          control={form.control}
          name="title"
          label="Title (optional)"
          characterLimit={MAX_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <FormTextField
          control={form.control}
          name="body"
          label="Your words"
          placeholder="What do you want to remember?"
          characterLimit={MAX_BODY_LENGTH}
          multiline
          // The field grows with its text, so `FormScreen` can keep the caret above the keyboard.
          scrollEnabled={false}
        />
      </SurfaceCard>
      <EditorPhotosCard draftPhotos={draftPhotos} />
    </FormScreen>
  );
}
