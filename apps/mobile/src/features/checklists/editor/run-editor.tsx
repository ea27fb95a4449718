import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { RISK_ACCEPTANCE_ITEM_KEY } from '@drone-pilot/domain/checklists/risk';
import {
  countAnswers,
  isMitigationNoteRequired,
} from '@drone-pilot/domain/checklists/run-progress';
import { useKeepAwake } from 'expo-keep-awake';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { layoutStyles } from '../../../ui/theme';
import { RunWeather } from './run-weather';
import { ChecklistItemRow } from './checklist-item-row';
import { RiskMatrix } from './risk-matrix';
import { RunFooter } from './run-footer';
import { getRunTitle } from '../../../components/checklist/run-row';
import { RunSiteFields } from './run-site-fields';
import { useRunActions } from './use-run-actions';
import { useRunSite } from './use-run-site';
import { useScrollTargets } from './use-scroll-targets';

const RISK_MATRIX_TARGET = 'risk-matrix';

export function RunEditor({ run }: { run: ChecklistRun }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const runSite = useRunSite(run);
  const actions = useRunActions(run.id, runSite.metarSnapshot);
  const { scrollRef, contentRef, createTargetRef, scrollToTarget } = useScrollTargets();

  return (
    <Screen
      title={getRunTitle(run)}
      scrollRef={scrollRef}
      headerActions={
        <IconButton
          icon={Trash}
          label="Discard checklist"
          color="onBand"
          onPress={actions.confirmDiscard}
        />
      }
      footer={
        <RunFooter
          run={run}
          runSite={runSite}
          onShowBlocker={(blocker) =>
            scrollToTarget('itemKey' in blocker ? blocker.itemKey : RISK_MATRIX_TARGET)
          }
        />
      }
    >
      <View ref={contentRef} collapsable={false} style={layoutStyles.stack}>
        {run.sections.map((section) => {
          const { answerCount, itemCount } = countAnswers({ ...run, sections: [section] });
          return (
            <Section key={section.key} title={section.title} detail={`${answerCount}/${itemCount}`}>
              {section.key === 'environment' && (
                <>
                  <RunWeather
                    run={run}
                    position={runSite.position}
                    weather={runSite.weather}
                    snapshot={runSite.metarSnapshot}
                  />
                  <RunSiteFields run={run} runSite={runSite} actions={actions} />
                </>
              )}
              {section.key === 'risk' && (
                <View ref={createTargetRef(RISK_MATRIX_TARGET)} collapsable={false}>
                  <RiskMatrix
                    severity={run.riskSeverity}
                    likelihood={run.riskLikelihood}
                    onChange={actions.saveRiskRating}
                  />
                </View>
              )}
              {section.items.map((item) => (
                <View key={item.key} ref={createTargetRef(item.key)} collapsable={false}>
                  <ChecklistItemRow
                    item={item}
                    answer={run.answers[item.key]}
                    briefing={runSite.briefing}
                    isMitigationRequired={
                      item.key === RISK_ACCEPTANCE_ITEM_KEY && isMitigationNoteRequired(run)
                    }
                    actions={actions}
                  />
                </View>
              ))}
            </Section>
          );
        })}
      </View>
    </Screen>
  );
}
