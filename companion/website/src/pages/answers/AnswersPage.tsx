import {
  mdiMagnify,
  mdiMessageTextOutline,
  mdiPencilOutline,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';
import { useEffect, useState } from 'react';
import {
  useDeleteAnswerMutation,
  useSearchAnswersInfiniteQuery,
} from '../../../../../src/api/answers';
import type { Answer } from '../../../../../src/api/generated';
import { Badge, SourceBadge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { ConfirmDialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { NextPageButton } from '../../components/NextPageButton';
import { Page } from '../../components/Page';
import { EmptyState, QueryContent } from '../../components/QueryContent';
import { useToast } from '../../components/Toast';
import { strings, t } from '../../strings';
import { AnswerDialog } from './AnswerDialog';

const SEARCH_DEBOUNCE_MS = 250;

function AnswerCard({
  answer,
  onEdit,
}: {
  answer: Answer;
  onEdit: () => void;
}) {
  const showToast = useToast();
  const [deleteAnswer] = useDeleteAnswerMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteAnswer(answer.id).unwrap();
    setIsConfirming(false);
    showToast(t('answers.deletion.done'));
  }

  return (
    <article className="card answer-card" aria-label={answer.questionText}>
      <h2>{answer.questionText}</h2>
      <p className="secondary multiline">{answer.answer}</p>
      <footer className="row">
        <p className="badges grow">
          <SourceBadge source={answer.source} />
          <Badge
            label={t(`answers.scopes.${answer.scope}`, {
              name: answer.scopeLabel ?? '',
            })}
          />
        </p>
        <div className="icon-buttons">
          <IconButton
            icon={mdiPencilOutline}
            label={t('answers.editor.editTitle')}
            onClick={onEdit}
          />
          <IconButton
            icon={mdiTrashCanOutline}
            label={t('answers.deletion.action')}
            onClick={() => setIsConfirming(true)}
          />
        </div>
      </footer>
      {isConfirming && (
        <ConfirmDialog
          title={t('answers.deletion.title')}
          message={t('answers.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </article>
  );
}

export function AnswersPage() {
  const [inputText, setInputText] = useState('');
  const [searchText, setSearchText] = useState('');
  const [editedAnswer, setEditedAnswer] = useState<Partial<Answer> | null>(
    null,
  );
  const query = useSearchAnswersInfiniteQuery(searchText);

  useEffect(() => {
    const timer = setTimeout(
      () => setSearchText(inputText.trim()),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [inputText]);

  return (
    <Page
      title={t('answers.title')}
      subtitle={strings.answersIntroduction}
      controls={
        <div className="row search-controls">
          <label className="search-field">
            <Icon path={mdiMagnify} />
            <input
              type="search"
              aria-label={t('answers.search')}
              placeholder={t('answers.search')}
              value={inputText}
              onChange={event => setInputText(event.target.value)}
            />
          </label>
          <Button
            variant="header"
            icon={mdiPlus}
            aria-label={t('answers.add')}
            onClick={() => setEditedAnswer({})}
          >
            {t('common.add')}
          </Button>
        </div>
      }
    >
      <QueryContent query={query}>
        {({ pages }) =>
          pages[0].items.length > 0 ? (
            <div className="answer-grid">
              {pages
                .flatMap(page => page.items)
                .map(answer => (
                  <AnswerCard
                    key={answer.id}
                    answer={answer}
                    onEdit={() => setEditedAnswer(answer)}
                  />
                ))}
            </div>
          ) : (
            <EmptyState
              icon={mdiMessageTextOutline}
              title={t(
                searchText ? 'answers.noResultsTitle' : 'answers.emptyTitle',
              )}
              message={t(
                searchText
                  ? 'answers.noResultsMessage'
                  : 'answers.emptyMessage',
              )}
            >
              <Button
                icon={mdiPlus}
                onClick={() => setEditedAnswer({ questionText: searchText })}
              >
                {t('answers.add')}
              </Button>
            </EmptyState>
          )
        }
      </QueryContent>
      <NextPageButton query={query} />
      {editedAnswer && (
        <AnswerDialog
          initialAnswer={editedAnswer}
          onClose={() => setEditedAnswer(null)}
        />
      )}
    </Page>
  );
}
