import type { CueWords } from "./notation";

/** How the press words a player's move, and the things that only sound like one. */
export const marketCues = {
  market: {
    en: "transfer transfers gossip rumour* rumor* window deadline_day recruitment",
    es: "fichaje* traspas* mercado rumor* contratac* transfer* altas",
    pt: "transferen* transferi* mercado rumor* contratac* janela",
    fr: "transfert* transfere* mercato rumeur* recrutement marche_des",
  },
  move: {
    en: "sign signs signed join joins joining rejoin* swoop snap_up land lands move moves switch capture buy buys bought",
    es: "ficha fichar* fichado ficho fichan firma firmar firmara incorpora* refuerza reforzar* nuevo_jugador ya_es jugara compra comprar ata atado atar llevara",
    pt: "contrata contratar contratou contratad* reforca reforcar* reforcam assina assinar assinou ruma rumar rumou recruta* repatria* resgata* garante_a troca trocar compra comprar junta_se muda_se novo_jogador",
    fr: "signe signer signent signature recrute recruter recrutent engage engager rejoin* debarqu* renforcer enrol* attirer s_offre s_offrir rebondi* achete* file filer recuperer",
  },
  newcomer: {
    en: "signing signings arrival* recruit recruits addition*",
    es: "refuerzo* nuevo_fichaje",
    pt: "reforco reforcos aquisic* cara_nova",
    fr: "recrue* renfort*",
  },
  arrival: {
    en: "arrive* heading heads_to return returns",
    es: "llega llegar* llegada aterriza* regres* vuelve volver rumbo procedente",
    pt: "chega chegar chegada chegou regress* volta_a desembarca proveniente oriundo segue_para rumo",
    fr: "arrive arrivee* arriver venue venir retour provenance",
  },
  loan: {
    en: "loan loans loaned",
    es: "cesion* cedid* cede ceder prestamo",
    pt: "emprest* cedid* cede ceder cedencia",
    fr: "en_pret un_pret le_pret prete preter prets option_d",
  },
  pursuit: {
    en: "interest* target* link links linked eye eyes eyeing keen chase chasing pursu* monitor* track* tabs race_for suitor* approach* enquir* shortlist radar hijack* battle_for alternative* replacement* sought identif*",
    es: "interes* pretend* sonde* tantea* objetivo* orbita radar agenda vincula* relacionad* situan colocan suena sonar puja opcion* alternativa* plan_b ofensiva cerco gusta pregunt* tras_los detras sustitu* recambio aprieta a_por lanza tienta",
    pt: "interess* pretend* sondag* sonda sondar sondado alvo* mira radar cobic* associad* na_lista na_rota hipotese apontad* de_olho insist* identificad* assedio substitut* procura busca",
    fr: "interess* interet* cible* piste* viseur convoit* courtis* pense_a penserait vise viserait lorgne* dossier* pretendant* tablettes priorite renseign* pensent songe* positionn* contact* remplacer succession quete recherche* reve_de disputent suivi annonce_a",
  },
  wish: {
    en: "want wants could would",
    es: "quiere quieren podria puede posible",
    pt: "quer querem pode podera possivel tenta",
    fr: "veut voudrait veulent pourrait souhaite* aurait serait",
  },
  deal: {
    en: "bid bids offer* fee deal deals agree* talks negoti* medical clause price valuation personal_terms swap",
    es: "oferta* ofrec* propuesta* acuerdo negoci* reconocimiento revision_medica clausula* precio cerrad* cierra cerrar operacion* exigencia* trueque pellizco desenc*",
    pt: "oferta* oferec* propost* acordo negoci* exames clausula* preco fecha fechar fechad* acerta* acerto encaminh* conversa* passe",
    fr: "offre offres accord negoci* visite_medicale clause prix boucl* echang* indemnite discussion* gourmand* montant propose",
  },
  exit: {
    en: "leave leaves leaving exit depart* sell sells selling sale sold release* free_agent part_ways parts_ways terminat* offload* cash_in",
    es: "salida* salir saldra sale marcha* deja dejar dejara venta* vende* vendid* rescin* rescis* adios despide desvincul* agente_libre se_va se_ira descarte*",
    pt: "saida* sair sai deixa_o deixar_o deixou_o venda* vende* vendid* rescin* rescis* adeus despede* dispensa* custo_zero",
    fr: "depart departs partir partant partance quitte quitter quittera vente ventes vendre vendu* libere* libre resili* adieux en_va degraiss* indesirable*",
  },
  future: {
    en: "future stay stays keep where_next",
    es: "futuro destino quedar* queda seguira caso culebron",
    pt: "futuro destino fica ficar desafio novela",
    fr: "avenir destination rester reste retenir garder feuilleton defi",
  },
  nearing: {
    en: "close_to close_on close_in closing set_to set_for verge nears nearing poised",
    es: "cerca acerca un_paso inminente ultima ultiman avanza* acelera* encarrila* recta_final",
    pt: "perto a_caminho iminente proximo_de prestes avanca por_detalhes",
    fr: "proche rapproche vers passe_de imminent* en_approche precise bonne_voie point_de",
  },
  official: {
    en: "official* confirm* announce* complete* seal* unveil*",
    es: "oficial* confirm* anuncia*",
    pt: "oficial* confirm* anuncia* apresentad*",
    fr: "officiel* officialis* off",
  },
  money: { all: "€ £ $ million* millon* milho* milhao euros kilos" },
  contract: {
    all: "contract contrat contrato",
    es: "hasta",
    pt: "ate valido epocas temporadas",
    fr: "jusqu",
  },
  renewal: {
    en: "renew* extend* extension* new_contract new_deal contract_offer new_five new_six new_four new_three new_long improved commit*",
    es: "renov* renuev* amplia* blinda* continuidad nuevo_contrato",
    pt: "renov* prolong* blinda* continuidade novo_contrato",
    fr: "prolong* rempil* nouveau_contrat contrat_pro contrat_professionnel nouveau_bail",
  },
  staff: {
    en: "coach coaches manager managers boss managerial sacked sack appoint* chairman director ceo chief referee pundit legend job",
    es: "entrenador* tecnico banquillo dt mister seleccionador president* director dirigente* arbitr* leyenda preparador",
    pt: "tecnico tecnicos treinador* adjunto selecionador* president* diretor dirigente* arbitr* lenda preparador comentador comando",
    fr: "coach entraineur* selectionneur adjoint banc president* directeur dirigeant arbitr* legende consultant responsable staff head_of",
  },
  agent: { all: "agent agente empresario representante entourage" },
  business: {
    all: "sponsor* invest*",
    en: "takeover stake owner* consortium ticket* kit kits shirt",
    es: "patrocin* credito entradas camiseta equipacion televis* socios inscri*",
    pt: "patrocin* bilhete* ingresso* camisola televis* eleic* eleitoral candidat* inscri*",
    fr: "rachat racheter reprise_de actionnaire* dncg vente_om vente_de maillot* billett* justice",
  },
} satisfies Record<string, CueWords>;
