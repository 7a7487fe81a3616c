import type { AssetDirectories } from '@fernlark/functions/src/assetDirectories';
import { loadBirdNetClassifier } from '@fernlark/functions/src/sound/birdNetClassifier';
import type { TaxonLabel } from '@fernlark/functions/src/species/taxon';

export async function listSoundLabels({ modelDirectory }: AssetDirectories): Promise<TaxonLabel[]> {
  const { classes } = await loadBirdNetClassifier(modelDirectory);
  return classes.flatMap((soundClass) => (soundClass.kind === 'animal' ? [soundClass.label] : []));
}
