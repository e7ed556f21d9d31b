import { router } from 'expo-router';

import { useApp } from '@/components/AppContext';
import { Screen, SegmentPicker, SettingLine, useServers, useUnits } from '@/components/ui';
import { hasAnyServer } from '@/lib/places/servers';

import { DeleteAllData } from './DeleteAllData';
import { PurchaseLines } from './PurchaseLines';
import { SettingGroup } from './SettingGroup';

const UNIT_SYSTEMS = [
  { value: 'imperial', label: 'mi / ft' },
  { value: 'metric', label: 'km / m' },
] as const;

export function SettingsScreen() {
  const { settings } = useApp();
  const units = useUnits();
  const servers = useServers();
  return (
    <Screen title="Settings">
      <SettingGroup title="Units">
        <SegmentPicker
          label="Units"
          options={UNIT_SYSTEMS}
          value={units}
          onChange={(unitSystem) => void settings.update({ unitSystem })}
        />
      </SettingGroup>
      <SettingGroup title="Purchase">
        <PurchaseLines />
      </SettingGroup>
      <SettingGroup title="Information">
        <SettingLine
          icon="warning-outline"
          title="Safety notice"
          detail="What to check before you go"
          onPress={() => router.push('/safety')}
        />
        <SettingLine
          icon="map-outline"
          title="Map data"
          detail={hasAnyServer(servers) ? 'Servers in use and what they receive' : 'Built-in atlas'}
          onPress={() => router.push('/map-data')}
        />
        <SettingLine
          icon="information-circle-outline"
          title="About"
          detail="Privacy and credits"
          onPress={() => router.push('/about')}
        />
      </SettingGroup>
      <SettingGroup title="Your data">
        <DeleteAllData />
      </SettingGroup>
    </Screen>
  );
}
