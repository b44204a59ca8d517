import { useEffect, type ReactNode } from 'react';
import { useResponseView } from '../../hooks/useResponseView';
import { listFirstFieldPerItem } from '../../responses/answerFields';
import type { FormResponse } from '../../responses/types';
import { ListGroup } from '../ui';
import { AnswerCard } from './AnswerCard';
import { PagerFooter, type PagerProps } from './PagerFooter';
import { RespondentRow } from './RespondentRow';
import { SwipePager } from './SwipePager';
import { TabList } from './TabList';

interface Props {
  respondents: readonly FormResponse[];
  /** The index of `responseId` in `respondents`, or 0 when they lack it. */
  index: number;
  responseId: string | null;
}

export function RespondentPager({
  respondents,
  index,
  responseId,
}: Props): ReactNode {
  const { fields, openRespondent } = useResponseView();
  const response = respondents[index];

  // Selecting the page on screen keeps it there when a new response takes its position.
  useEffect(() => {
    if (response && response.responseId !== responseId) {
      openRespondent(response);
    }
  }, [response, responseId, openRespondent]);

  if (!response) {
    return null;
  }
  const pagerProps: PagerProps = {
    index,
    count: respondents.length,
    onChangeIndex: nextIndex =>
      openRespondent(respondents[nextIndex] ?? response),
  };
  const shownFields = listFirstFieldPerItem(fields).filter(
    ({ item, questionId }) => item !== null || questionId in response.answers,
  );
  return (
    <>
      <SwipePager {...pagerProps}>
        <TabList
          scrollResetKey={response.responseId}
          layout="cards"
          rows={shownFields}
          renderRow={field => <AnswerCard field={field} response={response} />}
          keyExtractor={field => field.questionId}
          header={
            <ListGroup>
              <RespondentRow response={response} />
            </ListGroup>
          }
        />
      </SwipePager>
      <PagerFooter {...pagerProps} pageName="respondent" />
    </>
  );
}
