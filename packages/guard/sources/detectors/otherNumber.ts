import { before, regex } from './rule';

const OTHER_LABEL = regex('i')`
    (?:\b|_)(?:order|po|invoice|inv|ref|reference|ticket|case|tracking|parcel|shipment|serial|s/n|imei|isbn(?:-1[03])?|issn|doi
    |ean|gtin|upc|sku|part|item|model|batch|lot|build|version|commit|timestamp|ts|epoch|trace|span|seed|nonce|job
    |transaction|txn|booking|confirmation|bestellung|rechnung|commande|facture|pedido|factura)
    (?:[ _-]?(?:id|no|nr|number|code|ref))?(?: is)?[\s"':=#.-]{0,5}$`;

/** Whether the number at `at` is labelled as an order, a part, a timestamp or the like. */
export const isOtherNumber = (text: string, at: number): boolean => OTHER_LABEL.test(before(text, at, 32));
