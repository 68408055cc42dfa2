import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useKeepsakeExport } from '@/hooks/keepsake/useKeepsakeExport';
import { buildScene } from '@/lib/keepsake/buildScene';
import { describeContent, type KeepsakeContent } from '@/lib/keepsake/content';
import { buildFileName } from '@/lib/keepsake/exportKeepsake';
import { FORMAT_IDS, KEEPSAKE_FORMATS, type FormatId } from '@/lib/keepsake/formats';
import type { PhotoOption } from '@/lib/keepsake/photoOptions';
import { TEMPLATE_IDS, TEMPLATES, type TemplateId } from '@/lib/keepsake/templates';

import { CaptureView } from './CaptureView';
import { ExportActions } from './ExportActions';
import { KeepsakePreview } from './KeepsakePreview';

const TEMPLATE_OPTIONS = TEMPLATE_IDS.map((value) => ({ value, label: TEMPLATES[value].name }));
const FORMAT_OPTIONS = FORMAT_IDS.map((value) => ({ value, label: KEEPSAKE_FORMATS[value].name }));

interface KeepsakeComposerProps {
  header: ReactNode;
  content: KeepsakeContent;
  selection: PhotoOption[];
  /** Becomes part of the file name. */
  subject: string;
  initialFormatId: FormatId;
  /** The controls that select the photos. */
  children: ReactNode;
}

/** The preview, the style and format controls, Save and Share. */
export function KeepsakeComposer(props: KeepsakeComposerProps) {
  const { header, content, selection, subject, initialFormatId, children } = props;
  const [templateId, setTemplateId] = useState<TemplateId>('scrapbook');
  const [formatId, setFormatId] = useState(initialFormatId);
  const scene = useMemo(
    () =>
      buildScene({ content, photos: selection.map(({ photo }) => photo), templateId, formatId }),
    [content, selection, templateId, formatId],
  );
  const fileName = buildFileName(subject, templateId, formatId);
  const { captureRequest, ...exportState } = useKeepsakeExport(scene, fileName);

  return (
    <View style={styles.container}>
      {/* A view must be in the window to be captured. The opaque screen covers it. */}
      {captureRequest && <CaptureView {...captureRequest} />}
      <Screen header={header} footer={<ExportActions {...exportState} />}>
        <KeepsakePreview scene={scene} description={describeContent(content)} />
        <Column gap="sm">
          <SegmentedControl
            label="Style"
            options={TEMPLATE_OPTIONS}
            value={templateId}
            onChange={setTemplateId}
          />
          <SegmentedControl
            label="Format"
            options={FORMAT_OPTIONS}
            value={formatId}
            onChange={setFormatId}
          />
          {children}
        </Column>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
