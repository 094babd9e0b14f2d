import { useLocalSearchParams } from 'expo-router';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { cleanStory, STORY_PARTS, STORY_TAGS, type StoryFields, storySchema } from '@nursing/shared/story';
import { Banner } from '@/components/Banner';
import { Button, IconButton, TextButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { goBack, Screen, TopBar } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import { Column, Line } from '@/components/Stack';
import { Text } from '@/components/Text';
import { keepStoryDraft, NEW_STORY, saveStory, stories, storyDrafts } from '@/queries/stories';
import { showToast } from '@/queries/toast';
import { Missing } from '../common/Missing';
import { PrivacyReminder } from '../common/Notices';
import { useAutosave } from '../common/useAutosave';

const BLANK: StoryFields = { title: '', situation: '', task: '', action: '', result: '', tags: [] };

const PARTS = {
  situation: { label: 'Situation', placeholder: 'Where were you, and what was going on?' },
  task: { label: 'Task', placeholder: 'What was yours to do?' },
  action: { label: 'Action', placeholder: 'What did you yourself do and say?' },
  result: { label: 'Result', placeholder: 'How did it end, and what did you learn?' },
};

const same = (a: StoryFields, b: StoryFields): boolean =>
  JSON.stringify(cleanStory(a)) === JSON.stringify(cleanStory(b));

function Form({ id, saved }: { id: string; saved: StoryFields }): ReactElement {
  const [restored, setRestored] = useState(() => storyDrafts.all()[id]);
  const [asking, setAsking] = useState<'delete' | 'discard' | null>(null);
  const autosave = useAutosave((fields: StoryFields) =>
    keepStoryDraft(id, same(fields, saved) ? null : fields),
  );

  async function finish(fields: StoryFields | null): Promise<void> {
    autosave.cancel();
    if (fields) await keepStoryDraft(id, fields);
    if (!(await saveStory(id, fields))) return;
    showToast(fields ? 'Story saved.' : 'Story deleted.');
    goBack();
  }

  const form = useFormik<StoryFields>({
    initialValues: restored ?? saved,
    validationSchema: storySchema,
    onSubmit: finish,
  });
  const { values, errors, submitCount } = form;

  function change(changes: Partial<StoryFields>): void {
    void form.setValues({ ...values, ...changes });
    autosave.changed({ ...values, ...changes });
  }

  function discard(): void {
    autosave.cancel();
    void keepStoryDraft(id, null);
    form.resetForm({ values: saved });
    setRestored(undefined);
  }

  return (
    <Screen
      gap="gutter"
      header={
        <TopBar title={id === NEW_STORY ? 'New story' : 'Edit story'}>
          {id !== NEW_STORY && (
            <IconButton
              icon="trash-outline"
              tone="red"
              label="Delete story"
              onPress={() => setAsking('delete')}
            />
          )}
        </TopBar>
      }
      footer={
        <>
          {submitCount > 0 && !form.isValid && (
            <Text face="small" tone="red" centered>
              Not saved yet. Fix the fields marked in red.
            </Text>
          )}
          <Button
            main
            label="Save story"
            icon="checkmark"
            disabled={form.isSubmitting}
            onPress={() => void form.submitForm()}
          />
        </>
      }
    >
      {restored ? (
        <Banner icon="time-outline" message="This is the typing that you left unsaved.">
          <Line>
            <TextButton label="Discard it" onPress={() => setAsking('discard')} />
          </Line>
        </Banner>
      ) : (
        <PrivacyReminder />
      )}
      <Field
        label="Title"
        placeholder="The night I caught a wrong order"
        value={values.title}
        error={submitCount > 0 || values.title ? errors.title : undefined}
        onChangeText={(title) => change({ title })}
      />
      {STORY_PARTS.map((part) => (
        <Field
          key={part}
          multiline
          {...PARTS[part]}
          value={values[part]}
          error={errors[part]}
          onChangeText={(text) => change({ [part]: text })}
          style={{ height: 124 }}
        />
      ))}
      <Column gap="sm">
        <Text face="label">Tags</Text>
        <Line wrap gap="xs">
          {STORY_TAGS.map((tag) => {
            const on = values.tags.includes(tag);
            return (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                on={on}
                onPress={() =>
                  change({ tags: on ? values.tags.filter((other) => other !== tag) : [...values.tags, tag] })
                }
              />
            );
          })}
        </Line>
      </Column>
      {asking === 'delete' && (
        <ConfirmSheet
          destructive
          title="Delete this story?"
          message="Answers that you inserted it into keep their text."
          confirm="Delete"
          onConfirm={() => void finish(null)}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'discard' && (
        <ConfirmSheet
          destructive
          title="Discard your changes?"
          message="What you typed since the last save will be gone."
          confirm="Discard"
          onConfirm={discard}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}

export function StoryForm(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [saved] = useState(() => (id === NEW_STORY ? BLANK : stories.all()[id]));
  return saved ? <Form id={id} saved={saved} /> : <Missing what="story" />;
}
