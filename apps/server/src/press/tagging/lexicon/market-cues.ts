import type { CueWords } from "../../../football/catalog/known-teams/notation";

/** How the press words a player's move, and the things that only sound like one. */
export const marketCues = {
  market: {
    en: "transfer transfers gossip rumour* rumor* window deadline_day recruitment",
    es: "fichaje* traspas* mercado rumor* contratac* transfer* altas",
    pt: "transferen* transferi* mercado rumor* contratac* janela",
    fr: "transfert* transfere* mercato rumeur* recrutement marche_des",
  },
  move: {
    en: "sign signs signed join joins joining rejoin* swoop snap_up land lands move moves switch capture buy buys bought snaps_up landing poach* lure acquire* bring_in brings_in recruiting",
    es: "ficha fichar* fichado ficho fichan firma firmar firmara incorpora* refuerza nuevo_jugador ya_es jugara compra comprar ata atado atar llevara ficharlo ficharia hacerse_con refuerce nueva_jugadora recala* enrola* se_une reforzar*",
    pt: "contrata contratar contratou contratad* reforca reforcar* reforcam assina assinar assinou ruma rumar rumou recruta* repatria* resgata* garante_a troca trocar compra comprar junta_se muda_se novo_jogador contratam repesca* assegura* juntam_se mudar_se mudou_se vai_jogar acerta_com fecha_com nova_jogadora vai_representar",
    fr: "signe signer signent signature recrute recruter recrutent engage engager rejoin* debarqu* renforcer enrol* attirer s_offre s_offrir rebondi* achete* file filer recuperer s_engage chipe* rafler deniche* arracher poser_ses faire_venir nouveau_joueur recrutee",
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
    en: "interest* target* link links linked eye eyes eyeing keen chase chasing pursu* monitor* track* tabs race_for suitor* approach* enquir* shortlist radar hijack* battle_for alternative* replacement* sought identif* wanted admirer* scouting scouted weighing frontrunner* in_demand lining_up tipped_to offered_to wishlist",
    es: "interes* pretend* sonde* tantea* objetivo* orbita radar agenda vincula* relacionad* situan colocan suena sonar puja opcion* alternativa* plan_b ofensiva cerco gusta pregunt* tras_los detras sustitu* recambio aprieta a_por lanza tienta short_list en_carpeta la_mira se_fija ofrecid* candidato_a seguimiento elegido tras_el disputa_por",
    pt: "interess* pretend* sondag* sonda sondar sondado alvo* mira radar cobic* associad* na_lista na_rota hipotese apontad* de_olho insist* identificad* assedio substitut* procura busca corrida_por concorrencia monitor* observa* scout investida atras_de desist* desviar disputa_por seduz* consulta* referenciad*",
    fr: "interess* interet* cible* piste* viseur convoit* courtis* pense_a penserait vise viserait lorgne* dossier* pretendant* tablettes priorite renseign* pensent songe* positionn* contact* remplacer succession quete recherche* reve_de disputent suivi annonce_a plait vues_sur traces short_list s_active surveill* sonde* cote_en rangs fonce* suit attaque_pour approche*",
  },
  wish: {
    en: "want wants could would",
    es: "quiere quieren podria puede posible",
    pt: "quer querem pode podera possivel tenta",
    fr: "veut voudrait veulent pourrait souhaite* aurait serait",
  },
  deal: {
    en: "bid bids offer* fee deal deals agree* talks negoti* medical clause price valuation personal_terms swap asking_price proposal* done_deal buy_back sell_on add_ons",
    es: "oferta* ofrec* propuesta* acuerdo negoci* reconocimiento revision_medica clausula* precio cerrad* cierra cerrar operacion* exigencia* trueque pellizco desenc* flecos tasa* conversaciones principio_de cumbre",
    pt: "oferta* oferec* propost* acordo negoci* exames clausula* preco fecha fechar fechad* acerta* acerto encaminh* conversa* passe fumo_branco encaixe dossie* direitos_economicos multa_rescisoria em_definitivo titulo_definitivo",
    fr: "offre offres accord negoci* visite_medicale clause prix boucl* echang* indemnite discussion* gourmand* montant propose deal pourparlers cheque dit_oui debourser",
  },
  exit: {
    en: "leave leaves leaving exit depart* sell sells selling sale sold release* free_agent part_ways parts_ways terminat* offload* cash_in part_company parted outgoing* wantaway quit surplus for_sale lets_go exodus",
    es: "salida* salir saldra sale marcha* deja dejar dejara venta* vende* vendid* rescin* rescis* adios despide desvincul* agente_libre se_va se_ira descarte* irse cambiar_de traspasable transferible acomodo",
    pt: "saida* sair sai deixa_o deixar_o deixou_o venda* vende* vendid* rescin* rescis* adeus despede* dispensa* custo_zero deixa deixar excedent* negociavel",
    fr: "depart departs partir partant partance quitte quitter quittera vente ventes vendre vendu* libere* libre resili* adieux en_va degraiss* indesirable* sortie_pour bon_de la_sortie de_sortie non_conserve changer_d exode ceder cede",
  },
  future: {
    en: "future stay stays keep where_next futures not_for remain",
    es: "futuro destino quedar* queda seguira caso culebron continuara",
    pt: "futuro destino fica ficar desafio novela permanen*",
    fr: "avenir destination rester reste retenir garder feuilleton defi conserver",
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
    en: "renew* extend* extension* new_contract new_deal contract_offer new_five new_six new_four new_three new_long improved new_two extended_stay fresh_terms contract_talks first_professional pay_cut commits committed",
    es: "renov* renuev* amplia* blinda* continuidad nuevo_contrato",
    pt: "renov* prolong* blinda* continuidade novo_contrato contrato_profissional segura",
    fr: "prolong* rempil* nouveau_contrat contrat_pro contrat_professionnel nouveau_bail premier_contrat signe_pro passe_pro passe_professionnel signer_pro signent_pro",
  },
  staff: {
    en: "coach coaches manager managers boss managerial sacked sack appoint* chairman director ceo chief referee pundit legend job head_coach interim dugout assistant successor sacking",
    es: "entrenador* tecnico banquillo dt mister seleccionador president* director dirigente* arbitr* leyenda preparador destitu* cuerpo_tecnico",
    pt: "tecnico tecnicos treinador* adjunto selecionador* president* diretor dirigente* arbitr* lenda preparador comentador comando demit* demiss* comandar",
    fr: "coach entraineur* selectionneur adjoint banc president* directeur dirigeant arbitr* legende consultant responsable staff head_of technicien organigramme limog* manager",
  },
  unveiling: {
    en: "unveiled presented presentation first_words first_interview new_signing debut",
    es: "presentacion presentado primeras_palabras primer_dia primer_entrenamiento",
    pt: "apresentacao primeiras_palavras primeiro_dia primeiro_treino",
    fr: "presentation premiers_mots premiers_pas son_choix",
  },
  roundUp: {
    en: "gossip papers round_up roundup tracker transfer_news rumours",
    es: "ultimas_noticias resumen_del rumores portada* altas_y",
    pt: "ultimas_noticias mercado_record por_ca la_fora capas",
    fr: "infos revue_de journal_du plateau_du point_mercato point_sur",
  },
  successor: {
    en: "replace* successor",
    es: "sustitu* recambio* sucesor* relevo",
    pt: "substitu* sucessor*",
    fr: "remplac* successeur* succession",
  },
  agent: { all: "agent agente empresario representante entourage" },
  business: {
    all: "sponsor* invest*",
    en: "takeover stake owner* consortium ticket* kit kits shirt fpl fantasy broadcast* stadium court",
    es: "patrocin* credito entradas camiseta equipacion televis* socios inscri* estadio dorsal* accionist* deuda",
    pt: "patrocin* bilhete* ingresso* camisola televis* eleic* eleitoral candidat* inscri* fantasy saf justica tribunal obras acionist* divida*",
    fr: "rachat racheter reprise_de actionnaire* dncg vente_om vente_de maillot* billett* justice repreneur* racheteur* proprietaire diffuseur* droits_tv chaine* tribunal condamn*",
  },
} satisfies Record<string, CueWords>;
