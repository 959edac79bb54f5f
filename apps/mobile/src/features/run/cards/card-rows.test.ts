import { anyRun } from '@meanwhile/core/test';
import fc from 'fast-check';
import { statusOf } from '../../../runtime/runs';
import { cardRows } from './card-rows';

test('whatever was tapped, every step that is not over has exactly one card', () => {
  fc.assert(
    fc.property(anyRun({ force: true }), ({ run }) => {
      const unfinished = statusOf(run)
        .steps.filter(({ state }) => state !== 'done' && state !== 'skipped')
        .map(({ stepId }) => stepId);

      const shown = cardRows(run).flatMap((row) =>
        'stepStatus' in row ? row.stepStatus.stepId : []
      );

      expect(shown.sort()).toEqual(unfinished.sort());
    })
  );
});
