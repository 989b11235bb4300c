import { STANDING_CHART_STYLE } from './print-styles';
import { renderTable } from './table-html';
import { joinTextParts } from '../../entries/entry-text';
import { markup, type Markup } from '../markup';
import type { ReportStandingTest } from '../report';
import { renderStandingTestSvg } from '../svg/standing-test-svg';

function renderFindings({ findings }: ReportStandingTest): Markup {
  const paragraphs = findings.map(
    ({ title, details }) => markup`<p>${title}<span> · ${details}</span></p>`,
  );
  return markup`<div class="findings">${paragraphs}</div>`;
}

export function renderLatestStandingTest(test: ReportStandingTest): Markup {
  return markup`
    <p><strong>${test.resultText}</strong> · ${joinTextParts([test.readings.title, test.contextText])}</p>
    <div class="standing-test">
      <div>
        <p><small>Heart rate in bpm, by minutes standing</small></p>
        ${renderStandingTestSvg(test.entry, STANDING_CHART_STYLE)}
      </div>
      <div>${renderTable(test.readings)}${renderFindings(test)}</div>
    </div>`;
}

export function renderEarlierStandingTest(test: ReportStandingTest): Markup {
  return markup`<div class="standing-test">
    <div>
      <h3>${test.readings.title}</h3>
      <p><strong>${test.resultText}</strong></p>
      <p>${test.contextText}</p>
      ${renderFindings(test)}
    </div>
    <div>${renderTable(test.readings)}</div>
  </div>`;
}
