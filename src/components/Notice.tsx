import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../i18n/formatters';
import {
  commonStyles,
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
} from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type Props = {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  onPress?: () => void;
};

const Notice = ({ tone, icon, title, message, onPress }: Props) => {
  const { text, tint } = tones[tone];
  const style = [commonStyles.row, styles.notice, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon} color={text} />
      <AppText variant="detail" color={text} style={commonStyles.fill}>
        {title !== undefined && (
          <AppText variant="label" color={text}>
            {title}{' '}
          </AppText>
        )}
        {message}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={joinLabels(title, message)}
      aria-live="polite"
      onPress={() => onPress()}
      style={style}
    >
      {content}
      <Icon name="chevron-forward" size={16} color={text} />
    </Touchable>
  ) : (
    <View aria-live="polite" style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});

export default Notice;
