import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  Screen,
  ScrollContent,
  SkeletonCards,
  TabHeader,
  showToast,
} from '../../components';

export function ProfileScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Screen header={<TabHeader title="Profile" />}>
      <ScrollContent>
        <SkeletonCards count={1} />
        <EmptyState illustration="batch" title="Profile" />
        <Button label="Open" onPress={() => setIsOpen(true)} />
      </ScrollContent>
      <ConfirmSheet
        visible={isOpen}
        title="Title"
        message="Message"
        confirmLabel="Confirm"
        onCancel={() => setIsOpen(false)}
        onConfirm={() => {
          setIsOpen(false);
          showToast('Saved');
        }}
      />
    </Screen>
  );
}
