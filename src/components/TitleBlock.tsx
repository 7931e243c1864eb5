import { View } from 'react-native';
import { colors, commonStyles } from '../theme';
import AppText from './AppText';

type Props = {
  title: string;
  subtitle?: string;
  titleColor?: string;
};

/** A title over a grey line, filling the free width of its row. */
const TitleBlock = ({ title, subtitle, titleColor }: Props) => (
  <View style={commonStyles.fill}>
    <AppText variant="bodyStrong" color={titleColor}>
      {/* A no-break space keeps a reading and its unit on one line. */}
      {title.replace(' °C', '\u00A0°C')}
    </AppText>
    {subtitle ? (
      <AppText variant="detail" color={colors.secondaryText}>
        {subtitle}
      </AppText>
    ) : null}
  </View>
);

export default TitleBlock;
