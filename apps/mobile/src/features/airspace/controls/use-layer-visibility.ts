import { useState } from 'react';
import { z } from 'zod';
import { usePreference } from '../../../session/local-queries';
import { LAYER_GROUPS, type LayerGroup } from '../layer-groups';

const HIDDEN_GROUPS_PREFERENCE = {
  key: 'hidden-map-layers',
  schema: z.array(z.enum(LAYER_GROUPS)),
};
const NO_GROUPS: LayerGroup[] = [];

export interface LayerVisibility {
  hiddenGroups: LayerGroup[];
  setGroupVisible: (group: LayerGroup, isVisible: boolean) => void;
  showAllGroups: () => void;
}

export function useLayerVisibility(): LayerVisibility {
  const [savedGroupsQuery, saveGroups] = usePreference(HIDDEN_GROUPS_PREFERENCE);
  // A switch needs its new value in the same render, before the write has completed.
  const [editedGroups, setEditedGroups] = useState<LayerGroup[] | null>(null);
  const hiddenGroups = editedGroups ?? savedGroupsQuery.data ?? NO_GROUPS;

  function setHiddenGroups(groups: LayerGroup[]): void {
    setEditedGroups(groups);
    saveGroups(groups);
  }

  return {
    hiddenGroups,
    setGroupVisible(group, isVisible) {
      const otherGroups = hiddenGroups.filter((hiddenGroup) => hiddenGroup !== group);
      setHiddenGroups(isVisible ? otherGroups : [...otherGroups, group]);
    },
    showAllGroups: () => setHiddenGroups([]),
  };
}
