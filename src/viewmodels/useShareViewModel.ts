import { useNavigation } from '@react-navigation/native';
import { imageIdsOf, type Ticket } from '@sayslip/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../context/platform';
import type { PdfFile } from '../device';
import { customerMessage, invoiceNote, ticketPrintJob } from '../documents';
import type { Navigation } from '../models/routes';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { readImages } from '../store/images';
import { useTask } from './shared/useTask';
import { useTextCustomer } from './shared/useTextCustomer';

export type PdfState =
  | { status: 'making' }
  | { status: 'failed' }
  | { status: 'missing'; count: number }
  | { status: 'ready'; file: PdfFile; html: string };

type ShareReport = 'copied' | 'textCopied' | 'shareFailed' | undefined;

interface ShareViewModel {
  pdf: PdfState;
  retry(): void;
  report: ShareReport;
  sharePdf(): void;
  textCustomer(): void;
  copyInvoiceNote(): void;
  finish(): void;
}

export function useShareViewModel(ticket: Ticket): ShareViewModel {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const { printer, sharing, region } = usePlatform().devices;
  const textCustomer = useTextCustomer();
  const action = useTask<ShareReport>();
  const [pdf, setPdf] = useState<PdfState>({ status: 'making' });
  const [tries, setTries] = useState(0);
  const retry = (): void => setTries(tries + 1);

  const makePdf = useEffectEvent(async (): Promise<PdfState> => {
    const { images, missing } = await dispatch(readImages(imageIdsOf(ticket)));
    if (missing > 0) return { status: 'missing', count: missing };
    const job = ticketPrintJob({ ticket, images, country: region.country, t });
    return { status: 'ready', file: await printer.print(job), html: job.html };
  });

  // Sync hands back equal copies of a locked ticket; only its status or approval makes a new document.
  useEffect(() => {
    let current = true;
    setPdf({ status: 'making' });
    void makePdf()
      .catch((): PdfState => ({ status: 'failed' }))
      .then(made => current && setPdf(made));
    return () => {
      current = false;
    };
  }, [ticket.status, ticket.approval?.id, tries]);

  const arrivals = useAppSelector(state => state.sync.photosArrived);
  const retryIfWaiting = useEffectEvent(() => {
    if (pdf.status === 'missing') retry();
  });
  useEffect(() => retryIfWaiting(), [arrivals]);

  return {
    pdf,
    retry,
    report: action.result,
    sharePdf() {
      action.setResult(undefined);
      // Not awaited: some share targets never report back.
      if (pdf.status === 'ready')
        sharing.sharePdf(pdf.file).catch(() => action.setResult('shareFailed'));
    },
    textCustomer: () =>
      action.run(async () =>
        (await textCustomer(ticket.customerPhone, customerMessage(ticket, t)))
          ? undefined
          : 'textCopied',
      ),
    copyInvoiceNote() {
      sharing.copy(invoiceNote(ticket, t));
      action.setResult('copied');
    },
    finish: () => navigation.popToTop(),
  };
}
