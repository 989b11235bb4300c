import { action, makeObservable, observableRef } from 'mobx';

import type { RootStore } from './root-store';
import { yieldToEventLoop } from './yield-to-event-loop';
import { buildReport } from '../domain/report/build-report';
import { renderReportCsv } from '../domain/report/csv/render-report-csv';
import { getPageSetup } from '../domain/report/page-setup';
import { renderReportHtml } from '../domain/report/pdf/render-report-html';
import { renderReportText } from '../domain/report/render-report-text';
import type { Report } from '../domain/report/report';
import type { ReportOptions } from '../domain/report/report-options';
import { validateReportRange, type ReportRangeOption } from '../domain/report/report-range';
import { createTrailingRange, type DateRange } from '../domain/time/local-date';
import type { ShareResult } from '../services/file-sharing-service';

const SHARE_FAILURE_MESSAGE =
  'Couldn’t share the report. Check your phone’s free space and try again.';

type ReportFormat = 'textAndCsv' | 'pdf';

/** The state of one visit to the Report screen. Only the report options outlast it, in settings. */
export class ReportStore {
  rangeOption: ReportRangeOption = 30;
  /** The format that is being prepared or is in the share sheet. */
  pendingFormat: ReportFormat | undefined = undefined;
  private customRange: DateRange;

  constructor(
    private readonly root: Pick<
      RootStore,
      | 'services'
      | 'device'
      | 'feedback'
      | 'settings'
      | 'medications'
      | 'journal'
      | 'stepTotals'
      | 'insights'
      | 'formatContext'
    >,
  ) {
    this.customRange = this.range;
    makeObservable<this, 'customRange' | 'setPendingFormat'>(this, {
      rangeOption: observableRef,
      customRange: observableRef,
      pendingFormat: observableRef,
      selectRangeOption: action,
      setCustomRange: action,
      setPendingFormat: action,
    });
  }

  get range(): DateRange {
    if (this.rangeOption === 'custom') return this.customRange;
    return createTrailingRange(this.root.device.today, this.rangeOption);
  }

  get rangeError(): string | undefined {
    return validateReportRange(this.range);
  }

  get options(): ReportOptions {
    return this.root.settings.value.reportOptions;
  }

  /**
   * Requires a `range` without a `rangeError`. Not a MobX computed value, which would be evaluated
   * synchronously within the tap that changes `range`.
   */
  computeReport(): Report {
    const { device, journal, stepTotals, medications, settings, insights } = this.root;
    const { range } = this;
    return buildReport({
      range,
      today: device.today,
      entries: journal.getEntriesInRange(range),
      stepTotals: stepTotals.getTotalsInRange(range),
      medications: medications.value,
      settings: settings.value,
      patternSource: this.options.hasPatterns
        ? { range: insights.patternRange, patterns: insights.listPatterns() }
        : undefined,
      context: this.root.formatContext,
    });
  }

  /** The custom range starts from the dates that were shown before. */
  selectRangeOption(rangeOption: ReportRangeOption): void {
    this.customRange = this.range;
    this.rangeOption = rangeOption;
  }

  setCustomRange(range: DateRange): void {
    this.customRange = range;
    this.rangeOption = 'custom';
  }

  /** Throws if the write fails. */
  updateOptions(changes: Partial<ReportOptions>): void {
    this.root.settings.updateSettings({ reportOptions: { ...this.options, ...changes } });
  }

  /** Never rejects: a failure is shown in a toast. A call during a pending share is ignored. */
  async shareReport(format: ReportFormat): Promise<void> {
    if (this.pendingFormat) return;
    const { rangeError } = this;
    if (rangeError) return this.root.feedback.showToast({ type: 'error', text: rangeError });

    this.setPendingFormat(format);
    try {
      await yieldToEventLoop();
      await this.openShareSheet(this.computeReport(), format);
    } catch (error) {
      this.root.feedback.showError(error, SHARE_FAILURE_MESSAGE);
    } finally {
      this.setPendingFormat(undefined);
    }
  }

  private openShareSheet(report: Report, format: ReportFormat): Promise<ShareResult> {
    const { fileSharing } = this.root.services;
    const baseName = `symptom-report-${report.range.startDate}-to-${report.range.endDate}`;
    if (format === 'pdf') {
      const pageSetup = getPageSetup(report.context.locale);
      const html = renderReportHtml(report, pageSetup);
      return fileSharing.sharePdf({ name: `${baseName}.pdf`, html, pageSetup });
    }
    return fileSharing.shareFiles([
      { name: `${baseName}.txt`, mimeType: 'text/plain', content: renderReportText(report) },
      { name: `${baseName}.csv`, mimeType: 'text/csv', content: renderReportCsv(report) },
    ]);
  }

  private setPendingFormat(format: ReportFormat | undefined): void {
    this.pendingFormat = format;
  }
}
