import { Column } from './Layout';
import { SectionHeader } from './SectionHeader';

/** A row from `flattenSections`. A section's first row draws `sectionTitle` and `titleAccessory`. */
export function SectionRow({ sectionTitle, titleAccessory, children }) {
  return (
    <Column gap="md">
      {sectionTitle ? <SectionHeader title={sectionTitle}>{titleAccessory}</SectionHeader> : null}
      {children}
    </Column>
  );
}
