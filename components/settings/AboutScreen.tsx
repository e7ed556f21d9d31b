import Constants from 'expo-constants';

import { Screen, Type } from '@/components/ui';

import { LinkLine } from './LinkLine';
import { SettingGroup } from './SettingGroup';

export function AboutScreen() {
  const config = Constants.expoConfig;
  return (
    <Screen title="About" back>
      <SettingGroup title="Privacy">
        <Type color="inkSoft">
          There is no account, no analytics and no ads. Your Quests and hikes stay on this device and out of
          cloud backups. Only coordinates and search text go to the map and data services, which also see your
          internet address. The app store handles the purchase.
        </Type>
      </SettingGroup>
      <SettingGroup title="Something missing or wrong?">
        <LinkLine
          title="Fix the map"
          detail="Anyone can correct a place or a road"
          url="https://www.openstreetmap.org/fixthemap"
        />
      </SettingGroup>
      <SettingGroup title="Credits">
        <LinkLine
          title="© OpenStreetMap contributors"
          detail="Routes, places and search · Open Database License"
          url="https://www.openstreetmap.org/copyright"
        />
        <LinkLine
          title="Google Maps"
          detail="The base map, where shown · Terms"
          url="https://maps.google.com/help/terms_maps/"
        />
        <LinkLine
          title="Google Privacy Policy"
          detail="Applies to the base map"
          url="https://policies.google.com/privacy"
        />
        <LinkLine
          title="GeoNames"
          detail="Town names · CC BY 4.0"
          url="https://www.geonames.org/about.html"
        />
        <Type variant="aside" color="inkSoft">
          State borders are from the US Census Bureau. Titles are set in Barlow Condensed (SIL Open Font
          License). Icons are Ionicons (MIT License).
        </Type>
      </SettingGroup>
      {config?.version && (
        <Type variant="caption" color="inkSoft">
          {config.name} {config.version}
        </Type>
      )}
    </Screen>
  );
}
