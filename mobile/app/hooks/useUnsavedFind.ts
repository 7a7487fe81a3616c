import type { Candidate } from '@fernlark/mobile/app/datatypes/candidate';
import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { getFindsOfSpecies } from '@fernlark/mobile/app/datatypes/speciesEntry';
import { playLightHaptic } from '@fernlark/mobile/app/native/haptics';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useLeaveGuard } from './useLeaveGuard';
import { useLocationChoice } from './useLocationChoice';
import { useServices } from './useServices';

/**
 * Save and Discard for a fresh capture, shared by Analyzing and Result. The find is already stored, so
 * saving settles its location, and leaving the screen in any other way asks first.
 */
export function useUnsavedFind(find: Find, extraCandidates: Candidate[] = []) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { askChoice, runAction, showMessage } = useFeedback();
  const chooseLocation = useLocationChoice();
  const [activity, setActivity] = useState<'asking' | 'saving' | 'leaving' | null>(null);
  const leaveScreen = useLeaveGuard(true, () => askBeforeLeaving());
  const saveLabel = find.species ? t('common.save') : t('analyzing.saveForLater');

  /** `operation` resolves to whether the screen is being left. */
  function runActivity(name: 'asking' | 'saving', operation: () => Promise<boolean>): void {
    if (activity !== null) return;
    setActivity(name);
    runAction(async () => {
      let isLeaving = false;
      try {
        isLeaving = await operation();
      } finally {
        setActivity(isLeaving ? 'leaving' : null);
      }
    });
  }

  function getSavedMessage(): string {
    // The queue can identify the find while a question is open.
    const { species, status } = services.storage.getFind(find.id) ?? find;
    if (!species) return t(status === 'pending' ? 'save.savedForLater' : 'save.saved');
    const finds = services.storage.getFinds();
    const newNames = [species, ...extraCandidates]
      .filter(({ scientificName }) => getFindsOfSpecies(finds, scientificName).length === 1)
      .map(({ commonName }) => commonName);
    return newNames.length > 0 ? t('save.newSpecies', { names: newNames.join(', ') }) : t('save.saved');
  }

  /** Adds all or none, so that a Save after a failure makes no duplicate. */
  async function addExtraFinds(): Promise<string[]> {
    const findIds: string[] = [];
    try {
      for (const candidate of extraCandidates)
        findIds.push(await services.repository.addFindForCandidate(candidate));
      return findIds;
    } catch (error) {
      for (const findId of findIds) await services.deleteFind(findId);
      throw error;
    }
  }

  async function saveFind(): Promise<boolean> {
    setActivity('saving');
    const decision = await chooseLocation(find);
    if (!decision) return false;
    await services.repository.updateFind(find.id, decision.changes);
    const findIds = [find.id, ...(await addExtraFinds())];
    playLightHaptic();
    showMessage(getSavedMessage());
    services.queue.resumeFind(find.id);
    leaveScreen(() => {
      navigation.dispatch(StackActions.popToTop());
      if (decision.needsManualPin) navigation.navigate('PinPicker', { findIds });
    });
    return true;
  }

  function discardFind(nextScreen?: 'Recorder' | 'PhotoSource'): void {
    setActivity('leaving');
    leaveScreen(() => {
      navigation.dispatch(StackActions.popToTop());
      if (nextScreen) navigation.navigate(nextScreen);
      runAction(() => services.deleteFind(find.id), t('delete.failed'));
    });
  }

  function askBeforeLeaving(): void {
    runActivity('asking', async () => {
      services.queue.suspendFind(find.id);
      const choice = await askChoice({
        title: find.species ? t('save.leaveTitle') : t(`analyzing.leaveTitle.${find.method}`),
        choices: [
          { value: 'save', label: saveLabel },
          { value: 'discard', label: t('common.discard'), variant: 'danger' },
        ],
        dismissLabel: t('save.stay'),
      });
      let isLeaving = choice === 'discard';
      try {
        if (choice === 'discard') discardFind();
        if (choice === 'save') isLeaving = await saveFind();
      } finally {
        if (!isLeaving) services.queue.sendNow(find.id);
      }
      return isLeaving;
    });
  }

  return {
    isBusy: activity !== null,
    isSaving: activity === 'saving',
    leaveScreen,
    askBeforeLeaving,
    save: () => runActivity('saving', saveFind),
    discard: discardFind,
  };
}
