import { useNavigation } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  areValuesEqual,
  isApproved,
  POST_LIMITS,
  validatePost,
  type ManagedPost,
  type PostValues,
} from '../../core/business/postForm';
import type { Business } from '../../core/business/profileForm';
import { useFieldErrorMessages, usePostErrorMessage } from '../../state/business/errorMessages';
import { usePostDraft } from '../../state/business/postDraft';
import { useSavePost } from '../../state/business/savePost';
import { useToast } from '../../state/toast';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { BackTopBar } from '../TopBar';
import { FormFooter } from './FormFooter';
import { PhotoField, useIsPickingPhoto } from './PhotoField';
import { PostFields } from './PostFields';
import { PostingRulesSheet } from './PostingRulesSheet';
import { UploadProgress } from './UploadProgress';
import { useReturnToBusiness } from './useReturnToBusiness';

const VALIDATED_FIELDS = ['title', 'description', 'startDate', 'endDate', 'address'] as const;

interface PostFormProps {
  business: Business;
  /** Absent for a new post. */
  post?: ManagedPost;
  /** What the form holds without a draft. */
  baseValues: PostValues;
  /** Called after the draft is discarded; the parent mounts a fresh form. */
  onStartOver: () => void;
}

/** Every change goes to the stored draft, so leaving or killing the app loses nothing. */
export function PostForm({ business, post, baseValues, onStartOver }: PostFormProps) {
  const { t } = useTranslation('business');
  const showToast = useToast();
  const navigation = useNavigation();
  const returnToBusiness = useReturnToBusiness();
  const getErrorMessage = usePostErrorMessage();
  const { translateErrors, translateRefusal } = useFieldErrorMessages(POST_LIMITS);
  const draft = usePostDraft(post?.id);
  const { mutation, uploadProgress } = useSavePost(business, post, draft);
  const isPickingPhoto = useIsPickingPhoto();
  const [isRestored] = useState(draft.exists);
  const [initialValues] = useState(draft.values ?? baseValues);
  const [isShowingRules, setIsShowingRules] = useState(false);

  const form = useFormik({
    initialValues,
    validateOnMount: true,
    validate: (values) => translateErrors(validatePost(values, Date.now())),
    onSubmit: async () => (business.hasAcceptedRules ? savePost() : setIsShowingRules(true)),
  });

  const describeFailure = (error: unknown) =>
    t('post.draftKept', { error: getErrorMessage(error) });

  /** The owner may leave while it runs, and must still learn the result. */
  function savePost() {
    setIsShowingRules(false);
    mutation.mutateAsync(form.values).then(
      () => {
        showToast(t('post.sent'));
        if (navigation.isFocused()) returnToBusiness();
      },
      (error: unknown) => {
        if (navigation.isFocused()) form.setErrors(translateRefusal(error));
        else showToast(describeFailure(error));
      },
    );
  }

  const storeDraft = useEffectEvent((values: PostValues) =>
    draft.saveValues(areValuesEqual(values, baseValues) ? null : values),
  );
  useEffect(() => storeDraft(form.values), [form.values]);

  function startOver() {
    draft.clear();
    onStartOver();
  }

  const isPublished = post !== undefined && isApproved(post);
  const footer = (
    <>
      {uploadProgress !== null && <UploadProgress progress={uploadProgress} />}
      <FormFooter
        label={t('post.submit')}
        fieldLabels={Object.fromEntries(VALIDATED_FIELDS.map((name) => [name, t(`post.${name}`)]))}
        loading={mutation.isPending}
        disabled={isPickingPhoto || (isPublished && !draft.exists)}
        error={mutation.isError ? describeFailure(mutation.error) : undefined}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <BackTopBar
            title={t(post ? 'post.editTitle' : 'list.newPost')}
            caption={business.name}
            onBack={returnToBusiness}
          />
        }
        footer={footer}
      >
        {isPublished && <Notice message={t('post.editWarning')} />}
        {isRestored && !mutation.isPending && (
          <Notice
            tone="accent"
            icon="pencilSimple"
            message={t('post.draftRestored')}
            action={{ label: t('post.startOver'), onPress: startOver }}
          />
        )}
        <PostFields
          isLocked={mutation.isPending}
          photoField={<PhotoField draft={draft} savedImageUrl={post?.image?.url} />}
        />
      </Screen>
      <PostingRulesSheet
        visible={isShowingRules}
        onAccept={savePost}
        onDismiss={() => setIsShowingRules(false)}
      />
    </FormikProvider>
  );
}
