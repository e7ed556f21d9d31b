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
          cloud backups. The built-in atlas sends nothing. Where map and data services are set, only
          coordinates and search text go to them, and they see your internet address. The app store handles
          the purchase.
        </Type>
      </SettingGroup>
      <SettingGroup title="The built-in atlas">
        <Type color="inkSoft">
          The choice of places, their ratings and their descriptions are model-written, as are the lists of
          scenic and seasonal roads. Nobody has checked them on the ground. The roads are good for planning;
          your maps app guides the drive.
        </Type>
        <Type variant="aside" color="inkSoft">
          Positions, heights and elevations are from the US Geological Survey, the National Park Service, the
          US Forest Service, the California Coastal Commission, the World Waterfall Database, Wikidata and
          Wikipedia. Roads and the map are made with Natural Earth.
        </Type>
      </SettingGroup>
      <SettingGroup title="Something missing or wrong?">
        <LinkLine
          title="Fix the map"
          detail="Anyone can correct OpenStreetMap"
          url="https://www.openstreetmap.org/fixthemap"
        />
      </SettingGroup>
      <SettingGroup title="Credits">
        <LinkLine
          title="© OpenStreetMap contributors"
          detail="Routes, places and search from servers · Open Database License"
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
          State borders are from the US Census Bureau, and time zones from OpenStreetMap. Titles are set in
          Barlow (SIL Open Font License). Icons are Ionicons (MIT License).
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
