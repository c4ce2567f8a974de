import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applicationsApi } from '../../api/applications';
import type { Application, ApplicationField } from '../../api/generated';
import { ConfirmSheet, showErrorToast } from '../../components';
import { AnswerSheet, type AnswerEdit } from '../../components/answerEditor';
import { useAppDispatch } from '../../redux/hooks';
import type { AppThunk } from '../../redux/store';
import type { ApplicationAction } from './applicationRules';

type ConfirmedAction = 'resend' | 'markSent' | 'remove';
type ServerAction = ConfirmedAction | 'submit' | 'retry';

export type ActionHandler = (
  action: ApplicationAction,
  application: Application,
) => Promise<unknown> | void;

const { endpoints } = applicationsApi;

function sendAction(
  action: ServerAction,
  applicationId: string,
): AppThunk<{ unwrap(): Promise<Application> }> {
  switch (action) {
    case 'submit':
      return endpoints.submitApplication.initiate(applicationId);
    case 'markSent':
      return endpoints.markApplicationSent.initiate(applicationId);
    case 'remove':
      return endpoints.removeApplication.initiate(applicationId);
    case 'retry':
    case 'resend':
      return endpoints.retryApplication.initiate({
        applicationId,
        retryRequest: { confirmPossiblySent: action === 'resend' },
      });
  }
}

function loadProblemFields(
  applicationId: string,
): AppThunk<Promise<ApplicationField[]>> {
  return async dispatch => {
    const { fields } = await dispatch(
      endpoints.getApplication.initiate(applicationId, {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
    return fields.filter(field => field.problem && field.editable);
  };
}

/** Holds a sheet's data beyond its closing, so that the exit animation can show it. */
function useSheetData<Data>() {
  const [data, setData] = useState<Data>();
  const [visible, setVisible] = useState(false);
  const openSheet = useCallback((newData: Data) => {
    setData(newData);
    setVisible(true);
  }, []);
  return { data, visible, openSheet, closeSheet: () => setVisible(false) };
}

function useFieldEditor() {
  const dispatch = useAppDispatch();
  const { data, visible, openSheet, closeSheet } = useSheetData<{
    application: Application;
    fields: ApplicationField[];
    initialFieldId?: string;
  }>();

  function saveEdit(applicationId: string, edit: AnswerEdit) {
    return dispatch(
      endpoints.updateApplicationFields.initiate({
        applicationId,
        fieldEdits: { values: [edit] },
      }),
    ).unwrap();
  }

  const editorSheet = data && (
    <AnswerSheet
      visible={visible}
      questions={data.fields}
      initialFieldId={data.initialFieldId}
      jobId={data.application.jobId}
      onSubmit={edit => saveEdit(data.application.id, edit)}
      onClose={closeSheet}
    />
  );
  return { editFields: openSheet, editorSheet };
}

function useConfirmation(
  onConfirm: (action: ConfirmedAction, application: Application) => void,
) {
  const { t } = useTranslation();
  const { data, visible, openSheet, closeSheet } = useSheetData<{
    action: ConfirmedAction;
    application: Application;
  }>();
  const confirmationSheet = data && (
    <ConfirmSheet
      visible={visible}
      destructive={data.action === 'remove'}
      title={t(`queue.confirmations.${data.action}.title`)}
      message={t(`queue.confirmations.${data.action}.message`, {
        title: data.application.job.title,
        company: data.application.job.company,
      })}
      confirmLabel={t(`queue.confirmations.${data.action}.confirm`)}
      onConfirm={() => {
        closeSheet();
        onConfirm(data.action, data.application);
      }}
      onCancel={closeSheet}
    />
  );
  return { confirmAction: openSheet, confirmationSheet };
}

/** `runAction` keeps its identity, so it renders no memoized row again. The screen renders `sheets`. */
export function useApplicationActions({
  onRemoved,
}: { onRemoved?: () => void } = {}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runServerAction = useCallback(
    (action: ServerAction, { id }: Application) =>
      dispatch(sendAction(action, id))
        .unwrap()
        .then(({ removed }) => removed && onRemoved?.())
        .catch(showErrorToast),
    [dispatch, onRemoved],
  );
  const { editFields, editorSheet } = useFieldEditor();
  const { confirmAction, confirmationSheet } = useConfirmation(runServerAction);

  const runAction = useCallback<ActionHandler>(
    (action, application) => {
      switch (action) {
        case 'review':
        case 'openForm':
          return navigation.navigate('Apply', { jobId: application.jobId });
        case 'addResume':
          return navigation.navigate('Resume');
        case 'answer':
          return dispatch(loadProblemFields(application.id))
            .then(fields => editFields({ application, fields }))
            .catch(showErrorToast);
        case 'submit':
        case 'retry':
          return runServerAction(action, application);
        default:
          return confirmAction({ action, application });
      }
    },
    [confirmAction, dispatch, editFields, navigation, runServerAction],
  );

  const sheets = (
    <>
      {editorSheet}
      {confirmationSheet}
    </>
  );
  return { runAction, editFields, sheets };
}
