import ImagePlus from 'lucide-react-native/icons/image-plus';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useMutation } from '@tanstack/react-query';
import {
  useContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { getEditErrorMessage } from '../../editor/editorMessages';
import type { ItemDraft } from '../../editor/itemDraft';
import { updateQuestionDraft } from '../../editor/questionDraft';
import { MAX_TITLE_LENGTH } from '../../forms/limits';
import type { FormDraft, Item } from '../../forms/types';
import type { FieldErrors } from '../../forms/validation';
import { EditorSessionContext } from '../../hooks/useEditorSession';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { FieldError, TextButton, TextField } from '../ui';
import { ImageFields } from './ImageFields';
import { QuestionFields } from './QuestionFields';
import type { ScrollRef } from './SortableList';

interface Props {
  item: Item;
  form: FormDraft;
  isNew: boolean;
  draft: ItemDraft;
  setDraft: Dispatch<SetStateAction<ItemDraft>>;
  errors: FieldErrors;
  scrollRef: ScrollRef;
}

/** Every field of an item's sheet. */
export function ItemFields({
  item,
  form,
  isNew,
  draft,
  setDraft,
  errors,
  scrollRef,
}: Props): ReactNode {
  const { question, image } = draft;
  const { imageUploader } = useServices();
  const session = useContext(EditorSessionContext);
  const [isDescriptionAdded, setIsDescriptionAdded] = useState(false);
  const hasDescription =
    !question || item.description !== '' || isDescriptionAdded;
  const canAddImage = session !== null && question !== null && !image;

  const updateDraft = (changes: Partial<ItemDraft>): void =>
    setDraft(current => ({ ...current, ...changes }));
  const pickMutation = useMutation({
    mutationFn: () => imageUploader.pickImage(),
    onSuccess: uri => uri && updateDraft({ image: { uri, altText: '' } }),
  });

  return (
    <>
      <TextField
        label={question ? 'Question' : 'Title'}
        value={draft.title}
        error={errors.title}
        characterLimit={MAX_TITLE_LENGTH}
        variant="headline"
        autoFocus={isNew && !image}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={title => updateDraft({ title })}
      />
      {hasDescription && (
        <TextField
          label="Description"
          value={draft.description}
          error={errors.description}
          autoFocus={isDescriptionAdded}
          multiline
          minLineCount={item.kind === 'text' ? 4 : 1}
          onChangeText={description => updateDraft({ description })}
        />
      )}
      {image && (
        <ImageFields
          image={image}
          isRemovable={question !== null}
          onChange={changedImage => updateDraft({ image: changedImage })}
          onReplace={pickMutation.mutate}
        />
      )}
      {(!hasDescription || canAddImage) && (
        <View style={styles.extras}>
          {!hasDescription && (
            <TextButton
              label="Add description"
              icon={TextAlignStart}
              variant="captionStrong"
              color="mutedForeground"
              onPress={() => setIsDescriptionAdded(true)}
            />
          )}
          {canAddImage && (
            <TextButton
              label="Add image"
              icon={ImagePlus}
              variant="captionStrong"
              color="mutedForeground"
              onPress={pickMutation.mutate}
            />
          )}
        </View>
      )}
      <FieldError
        message={pickMutation.error && getEditErrorMessage(pickMutation.error)}
      />
      {question && (
        <QuestionFields
          item={item}
          form={form}
          draft={question}
          errors={errors}
          scrollRef={scrollRef}
          isRequired={draft.required}
          onChange={changes =>
            updateDraft({ question: updateQuestionDraft(question, changes) })
          }
          onRequiredChange={required => updateDraft({ required })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the gaps, which the buttons' touch targets already provide.
  extras: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
});
