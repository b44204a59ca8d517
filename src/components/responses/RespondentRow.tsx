import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useResponseView } from '../../hooks/useResponseView';
import type { FormResponse } from '../../responses/types';
import { formatDayAndTime } from '../../utils/time';
import { ListItem } from '../ui';
import { ScoreText } from './GradeMarks';

// On a narrower window, an email address between the icon and the score would wrap.
const MIN_WIDTH_FOR_ICON = 360;

interface Props {
  response: FormResponse;
  /** Set for a row of the list, and absent for the header of a page. */
  onPress?: () => void;
}

export function RespondentRow({ response, onPress }: Props): ReactNode {
  const { form, getName } = useResponseView();
  const { width } = useWindowDimensions();
  const hasIcon = !onPress && width >= MIN_WIDTH_FOR_ICON;
  const name = getName(response);
  const time = formatDayAndTime(response.submittedAt);
  const { email = name } = response;
  return (
    <ListItem
      icon={hasIcon ? User : undefined}
      title={name}
      detail={email === name ? time : `${email}\n${time}`}
      onPress={onPress}
      accessory={
        form.isQuiz ? (
          <ScoreText
            response={response}
            variant={onPress ? 'bodyStrong' : 'title'}
          />
        ) : undefined
      }
    />
  );
}
