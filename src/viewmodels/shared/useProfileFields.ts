import type { Profile } from '@sayslip/core';
import { useState } from 'react';
import { readField, type FieldName } from '../../models/fields';
import { editProfile } from '../../store/account/profile';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface FieldBinding {
  name: FieldName;
  value: string;
  onChangeText(text: string): void;
}

/** Binds fields to the business profile, which is saved as they are typed. */
export function useProfileFields(): (
  name: FieldName & keyof Profile,
) => FieldBinding {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(state => state.account.profile);
  const [atOpening] = useState(profile);
  const [unread, setUnread] = useState<Partial<Record<FieldName, string>>>({});
  return name => ({
    name,
    value: unread[name] ?? profile[name],
    onChangeText(text) {
      const { value, problem } = readField(name, text);
      setUnread(others => ({ ...others, [name]: problem && text }));
      // Refused input leaves the setting as it was, not at whatever was typed on the way there.
      dispatch(editProfile({ [name]: value ?? atOpening[name] }));
    },
  });
}
