import type { PointImportInput, PointImportResult } from '@cornerpost/contracts/admin';
import { Stepper } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { PageLayout } from '../components/PageLayout';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import classes from './Import.module.css';
import type { CsvFile } from './importRequests';
import { ReviewStep } from './ReviewStep';

export function ImportPage(): ReactNode {
  const [{ file, mapping, preview }, setState] = useState<{
    file?: CsvFile;
    mapping?: PointImportInput;
    preview?: PointImportResult;
  }>({});
  const stepIndex = [file, preview].filter(Boolean).length;

  return (
    <PageLayout title="Import points" subtitle={file?.name ?? 'From a CSV file'} parentPath="/points">
      <Stepper active={stepIndex} size="sm" iconSize={32} contentPadding="lg" classNames={classes}>
        <Stepper.Step label="Choose a file">
          <FileStep onRead={(readFile) => setState({ file: readFile })} />
        </Stepper.Step>
        <Stepper.Step label="Match columns">
          {file && (
            <ColumnsStep
              file={file}
              initialMapping={mapping}
              onPreview={(result) => setState({ file, ...result })}
              onBack={() => setState({})}
            />
          )}
        </Stepper.Step>
        <Stepper.Step label="Review and import">
          {file && mapping && preview && (
            <ReviewStep
              table={file.table}
              mapping={mapping}
              preview={preview}
              onBack={() => setState({ file, mapping })}
            />
          )}
        </Stepper.Step>
      </Stepper>
    </PageLayout>
  );
}
