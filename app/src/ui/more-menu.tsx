import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps } from 'react';
import { IconButton } from './button';
import { MenuRow } from './list-row';
import { Sheet } from './sheet';

interface Props {
  label: string;
  entries: (ComponentProps<typeof MenuRow> | false)[];
}

export function MoreMenu({ label, entries }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={Ellipsis} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {entries
            .filter((entry) => entry !== false)
            .map((entry) => (
              <MenuRow
                key={entry.label}
                {...entry}
                onPress={() => {
                  setOpen(false);
                  entry.onPress?.();
                }}
              />
            ))}
        </Sheet>
      )}
    </>
  );
}
