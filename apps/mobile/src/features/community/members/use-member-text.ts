import type { Member } from '@serambi/contracts/community';
import { useTranslation } from 'react-i18next';

interface MemberText {
  getMemberName(member: Member): string;
  /** `Blk 14`, or undefined for a hidden block. */
  getBlockLabel(block: string | null): string | undefined;
}

export function useMemberText(): MemberText {
  const { t } = useTranslation('community');
  return {
    getMemberName: (member) => {
      if (member.isFormerResident) return t('member.former');
      return member.isNameHidden ? t('member.unnamed') : member.displayName;
    },
    getBlockLabel: (block) => (block ? t('member.block', { block }) : undefined),
  };
}
