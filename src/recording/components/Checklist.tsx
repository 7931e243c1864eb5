import type { ItemAnswer } from '@trivet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import Stack from '../../components/layout/Stack';
import ProgressBar from '../../components/ProgressBar';
import { useServices } from '../../context/ServicesContext';
import type { ReadingValues } from '../readingValues';
import ChecklistItem from './ChecklistItem';

type Props = {
  items: string[];
  answers: ReadingValues['answers'];
  onChange: (answers: ReadingValues['answers']) => void;
  /** Shown above the items. */
  children?: ReactNode;
};

const Checklist = ({ items, answers, onChange, children }: Props) => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const answeredCount = answers.filter(Boolean).length;

  const answerItem = (itemIndex: number, value: ItemAnswer) => {
    haptics.playTick();
    onChange(
      answers.map((currentValue, index) =>
        index === itemIndex ? value : currentValue,
      ),
    );
  };

  return (
    <>
      <ProgressBar
        label={t('recording.answeredCount', {
          answeredCount,
          itemCount: items.length,
        })}
        progress={answeredCount / items.length}
        height={4}
      />
      <ScreenScrollView isNarrow>
        <Stack gap="md">
          {children}
          {items.map((item, index) => (
            <ChecklistItem
              key={item}
              item={item}
              value={answers[index] ?? null}
              onChange={value => answerItem(index, value)}
            />
          ))}
        </Stack>
      </ScreenScrollView>
    </>
  );
};

export default Checklist;
