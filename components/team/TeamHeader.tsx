import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useIsOnline } from '@/hooks/device/useIsOnline';

interface TeamHeaderProps {
  subtitle: string;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onBack: () => void;
}

export function TeamHeader({
  subtitle,
  searchText,
  onChangeSearchText,
  onBack,
}: TeamHeaderProps): ReactElement {
  const isOnline = useIsOnline();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function toggleSearch(): void {
    onChangeSearchText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <ScreenHeader
      title="Team"
      subtitle={subtitle}
      onBack={onBack}
      actions={
        <IconButton
          variant="header"
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? 'Close search' : 'Search members'}
          disabled={!isOnline && !isSearchOpen}
          onPress={toggleSearch}
        />
      }
    >
      {isSearchOpen && (
        <SearchField
          autoFocus
          label="Search name or e-mail"
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      )}
    </ScreenHeader>
  );
}
