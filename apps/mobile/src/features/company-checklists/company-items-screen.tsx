import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { CustomItemSections } from '../../components/checklist/custom-item-sections';
import { Screen } from '../../ui/layout/screen';
import { EmptyState } from '../../ui/status/empty-state';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { OnlineButton } from '../company/company-action-button';
import { ConnectionNotice } from '../company/connection-notice';
import { MemberGuard, type CompanyCopyProps } from '../company/member-guard';

function openItem(id?: string): void {
  router.push({ pathname: '/company-item', params: { id } });
}

function CompanyItems({ copy, isOwner, isEditable }: CompanyCopyProps): ReactNode {
  return (
    <Screen
      title="Company checklist items"
      footer={
        isEditable && <OnlineButton label="Add item" icon={Plus} onPress={() => openItem()} />
      }
    >
      {isEditable && <ConnectionNotice />}
      {isOwner && !isEditable && (
        <Notice tone="warning" message="Renew your plan to change these items." />
      )}
      <Text variant="caption" color="textMuted">
        These are added to each checklist flown for {copy.company.name}. A checklist keeps the
        wording that it started with.
      </Text>
      {copy.checklistItems.length === 0 && (
        <EmptyState
          icon={ListPlus}
          title="No company items yet"
          message="The owner can add the company's own checks to any section."
        />
      )}
      <CustomItemSections
        items={copy.checklistItems}
        onOpenItem={isEditable ? openItem : undefined}
      />
    </Screen>
  );
}

export function CompanyItemsScreen(): ReactNode {
  return <MemberGuard>{(props) => <CompanyItems {...props} />}</MemberGuard>;
}
