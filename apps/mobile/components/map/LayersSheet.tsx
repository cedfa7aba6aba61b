import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ChoiceCard,
  Divider,
  Icon,
  type IconName,
  IconTile,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useMapStore } from '@/stores/map.store';
import { colors, radii, sizes, spacing, type Tone } from '@/theme';
import type { ZoneType } from '@/types/api';
import type { BaseMap } from '@/types/map';

import { BaseMapPreview } from './BaseMapPreview';
import { ZoneLegend } from './ZoneLegend';

const BASE_MAPS: BaseMap[] = ['street', 'satellite'];

interface LayerRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  help: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

interface LayersSheetProps {
  isOpen: boolean;
  /** Undefined until the zone layer has loaded. */
  checkedZoneTypes: ZoneType[] | undefined;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

function LayerRow({ icon, tone, label, help, isOn, onChange }: LayerRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="bodyBold">{label}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {help}
        </Text>
      </View>
      <Icon
        name={isOn ? 'check-box' : 'check-box-outline-blank'}
        size={26}
        color={isOn ? colors.primary : colors.textSecondary}
      />
    </Touchable>
  );
}

export function LayersSheet({
  isOpen,
  checkedZoneTypes,
  onClose,
  onHeightChange,
}: LayersSheetProps): ReactElement {
  const { t } = useLocale();
  const { baseMap, showsOutlines, showsZones, setPreferences } = useMapStore();

  return (
    <Sheet
      isOpen={isOpen}
      title={t('map.layers.title')}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <View role="radiogroup" aria-label={t('map.layers.baseMap')} style={styles.choices}>
        {BASE_MAPS.map((option) => (
          <ChoiceCard
            key={option}
            isSelected={option === baseMap}
            onPress={() => setPreferences({ baseMap: option })}
            style={styles.choice}
          >
            <View style={styles.preview}>
              <BaseMapPreview baseMap={option} />
            </View>
            <Text variant="bodyBold" align="center">
              {t(`map.layers.${option}`)}
            </Text>
          </ChoiceCard>
        ))}
      </View>
      <LayerRow
        icon="grid-on"
        tone="success"
        label={t('map.layers.outlines')}
        help={t('map.layers.outlinesHelp')}
        isOn={showsOutlines}
        onChange={(isOn) => setPreferences({ showsOutlines: isOn })}
      />
      <Divider />
      <LayerRow
        icon="park"
        tone="warning"
        label={t('map.layers.zones')}
        help={t('map.layers.zonesHelp')}
        isOn={showsZones}
        onChange={(isOn) => setPreferences({ showsZones: isOn })}
      />
      {checkedZoneTypes && <ZoneLegend checkedZoneTypes={checkedZoneTypes} style={styles.legend} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  choice: { flex: 1, gap: spacing.sm, padding: 6, paddingBottom: 10 },
  preview: { height: 80, borderRadius: radii.iconTile, overflow: 'hidden' },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
  legend: { marginLeft: sizes.iconTile + spacing.md },
});
