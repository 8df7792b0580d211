import { RoundButton } from '@/components/ui';
import { rememberChoice } from '@/jobs/settings';
import { useSettings } from '@/store/settingsStore';

/** Offers the layer that is not shown. The choice holds for every map. */
export function LayerButton() {
  const isSatellite = useSettings((settings) => settings.mapLayer === 'satellite');
  return (
    <RoundButton
      icon={isSatellite ? 'layers' : 'layers-outline'}
      name={isSatellite ? 'Terrain' : 'Satellite'}
      onPress={() => rememberChoice({ mapLayer: isSatellite ? 'terrain' : 'satellite' })}
    />
  );
}
