import type { Species } from '@fernlark/contract';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';

export function SpeciesNames({
  species,
}: {
  species: Pick<Species, 'commonName' | 'scientificName' | 'taxonGroup'>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="label">{species.commonName}</AppText>
      <AppText variant="caption" color="secondaryText">
        <AppText variant="caption" color="secondaryText" isItalic>
          {species.scientificName}
        </AppText>
        {` · ${t(`taxonGroup.${species.taxonGroup}`)}`}
      </AppText>
    </>
  );
}
